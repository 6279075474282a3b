import type { Poll } from '@quorate/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../store/database';
import { formatInstant } from '../../store/sqlHelpers';
import type { PollDirectory, PollRepository } from './repository';

const BELONGS_TO_POLL = 'project_id = polls.project_id and poll_id = polls.id';

const COLUMNS = sql.raw(`id, author_member_id as "authorMemberId", question, kind,
  multi_choice as "multiChoice", target_all as "targetAll",
  to_json(array(
    select commission_id from poll_targets where ${BELONGS_TO_POLL} order by position
  )) as "commissionIds",
  ${formatInstant('closes_at')} as "closesAt", status,
  ${formatInstant('created_at')} as "createdAt",
  to_json(array(select item from (
    select id, label, ${formatInstant('slot_start')} as "slotStart",
      ${formatInstant('slot_end')} as "slotEnd"
    from poll_options where ${BELONGS_TO_POLL} order by position
  ) item)) as options,
  to_json(array(select item from (
    select option_id as "optionId", member_id as "memberId"
    from poll_votes where ${BELONGS_TO_POLL} order by voted_at, option_id
  ) item)) as votes`);

/** Polls with their targets, options and votes, newest first. */
export function selectPolls(projectId: string, condition = sql<boolean>`true`): RawBuilder<Poll> {
  return sql`select ${COLUMNS} from polls
    where project_id = ${projectId} and ${condition} order by position desc`;
}

export function createPollRepository(db: Database, projectId: string): PollRepository {
  const deleteChildRows = (table: 'pollTargets' | 'pollOptions' | 'pollVotes', pollId: string) =>
    db.deleteFrom(table).where((eb) => eb.and({ projectId, pollId }));

  return {
    get: async (id) => (await db.queryRows(selectPolls(projectId, sql`id = ${id}`)))[0],
    async count() {
      const { count } = await db
        .selectFrom('polls')
        .select(sql<number>`count(*)::integer`.as('count'))
        .where('projectId', '=', projectId)
        .executeTakeFirstOrThrow();
      return count;
    },
    async save({ commissionIds, options, votes, ...poll }) {
      await db
        .insertInto('polls')
        .values({ ...poll, projectId })
        .onConflict((conflict) => conflict.columns(['projectId', 'id']).doUpdateSet(poll))
        .execute();
      await deleteChildRows('pollTargets', poll.id).execute();
      const key = { projectId, pollId: poll.id };
      const rows = commissionIds.map((id, position) => ({ ...key, commissionId: id, position }));
      if (rows.length > 0) await db.insertInto('pollTargets').values(rows).execute();
    },
    async replaceOptions(pollId, options) {
      await deleteChildRows('pollOptions', pollId).execute();
      const rows = options.map((option, position) => ({ ...option, projectId, pollId, position }));
      await db.insertInto('pollOptions').values(rows).execute();
    },
    async replaceVotes(pollId, memberId, optionIds) {
      await deleteChildRows('pollVotes', pollId).where('memberId', '=', memberId).execute();
      const rows = optionIds.map((optionId) => ({ projectId, pollId, optionId, memberId }));
      if (rows.length > 0) await db.insertInto('pollVotes').values(rows).execute();
    },
    async closeDue(now) {
      const { numUpdatedRows } = await db
        .updateTable('polls')
        .set({ status: 'closed' })
        .where((eb) => eb.and({ projectId, status: 'open' }))
        .where('closesAt', '<=', now)
        .executeTakeFirst();
      return Number(numUpdatedRows);
    },
    async dropFromJoint(commissionId) {
      await db.sendStatement(sql`
        delete from poll_targets target
        where project_id = ${projectId} and commission_id = ${commissionId} and exists (
          select from poll_targets other
          where other.project_id = target.project_id and other.poll_id = target.poll_id
          and other.commission_id <> target.commission_id)`);
    },
    async remove(id) {
      await db
        .deleteFrom('polls')
        .where((eb) => eb.and({ projectId, id }))
        .execute();
    },
    async removeVotesOf(memberId) {
      await db
        .deleteFrom('pollVotes')
        .where((eb) => eb.and({ projectId, memberId }))
        .execute();
    },
  };
}

export function createPollDirectory(db: Database): PollDirectory {
  return {
    async projectsDue(now) {
      const rows = await db
        .selectFrom('polls')
        .select('projectId')
        .distinct()
        .where('status', '=', sql.lit('open'))
        .where('closesAt', '<=', now)
        .execute();
      return rows.map(({ projectId }) => projectId);
    },
  };
}
