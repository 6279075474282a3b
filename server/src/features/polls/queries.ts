import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../store/tables';
import type { PollDirectory, PollRepository } from './repository';

/** Inside JSON an instant passes no type parser, so it is written as the API gives it. */
function inUtc(column: string): RawBuilder<string | null> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const OF_THIS_POLL = sql<boolean>`project_id = polls.project_id and poll_id = polls.id`;
const TARGETS = sql<string[]>`array(
  select commission_id::text from poll_targets where ${OF_THIS_POLL} order by position)`;

function wholePolls(db: Database, projectId: string) {
  const options = db
    .selectFrom('pollOptions')
    .select(['id', 'label', inUtc('slotStart').as('slotStart'), inUtc('slotEnd').as('slotEnd')])
    .where(OF_THIS_POLL)
    .orderBy('position');
  const votes = db
    .selectFrom('pollVotes')
    .select(['optionId', 'memberId'])
    .where(OF_THIS_POLL)
    .orderBy('votedAt')
    .orderBy('optionId');
  return db
    .selectFrom('polls')
    .select(['id', 'authorMemberId', 'question', 'kind', 'multiChoice', 'targetAll'])
    .select([TARGETS.as('commissionIds'), 'closesAt', 'status', 'createdAt'])
    .select([jsonArrayFrom(options).as('options'), jsonArrayFrom(votes).as('votes')])
    .where('projectId', '=', projectId);
}

export function pollQueries(db: Database, projectId: string): PollRepository {
  const clearing = (table: 'pollTargets' | 'pollOptions' | 'pollVotes', pollId: string) =>
    db.deleteFrom(table).where((eb) => eb.and({ projectId, pollId }));

  return {
    get: (id) => wholePolls(db, projectId).where('id', '=', id).executeTakeFirst(),
    all: () => wholePolls(db, projectId).orderBy('position', 'desc').execute(),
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
      await clearing('pollTargets', poll.id).execute();
      const key = { projectId, pollId: poll.id };
      const rows = commissionIds.map((id, position) => ({ ...key, commissionId: id, position }));
      if (rows.length > 0) await db.insertInto('pollTargets').values(rows).execute();
    },
    async replaceOptions(pollId, options) {
      await clearing('pollOptions', pollId).execute();
      const rows = options.map((option, position) => ({ ...option, projectId, pollId, position }));
      await db.insertInto('pollOptions').values(rows).execute();
    },
    async replaceVotes(pollId, memberId, optionIds) {
      await clearing('pollVotes', pollId).where('memberId', '=', memberId).execute();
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
      await sql`
        delete from poll_targets target
        where project_id = ${projectId} and commission_id = ${commissionId} and exists (
          select from poll_targets other
          where other.project_id = target.project_id and other.poll_id = target.poll_id
          and other.commission_id <> target.commission_id)`.execute(db);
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

export function pollDirectory(db: Database): PollDirectory {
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
