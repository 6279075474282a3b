import { type NotNull, type RawBuilder, sql } from 'kysely';

import { anyOf, type Database, type Tables, uuids } from '../../store/tables';
import type { NotificationDirectory, NotificationRepository } from './repository';

type Rows = RawBuilder<Tables['notifications']>;

const EVERY_ROW: Rows = sql`notifications`;

/** One index probe for each meeting or poll. `offset 0` holds the planner to that. */
function rowsAbout(refIds: readonly string[]): Rows {
  return sql`(
    select hit.* from unnest(${uuids(refIds)}) as wanted (id),
    lateral (select * from notifications where ref_id = wanted.id offset 0) hit)`;
}

export function notificationQueries(db: Database, projectId: string): NotificationRepository {
  const log = (rows = EVERY_ROW) =>
    db
      .selectFrom(rows.as('log'))
      .select(['id', 'memberId', 'type', 'refId', 'title', 'at', 'count', 'dueAt', 'sentAt'])
      .where('projectId', '=', projectId);

  return {
    recent: (refIds, since) =>
      log(rowsAbout(refIds))
        .where((eb) => eb('sentAt', 'is', null).or('sentAt', '>', since))
        .execute(),
    due: (now) => log().where('sentAt', 'is', null).where('dueAt', '<=', now).execute(),
    sentTo: (memberId, since, limit) =>
      log()
        .where('memberId', '=', memberId)
        .where('sentAt', '>=', since)
        .orderBy('sentAt', 'desc')
        .orderBy('position', 'desc')
        .limit(limit)
        .$narrowType<{ sentAt: NotNull }>()
        .execute(),
    async save(notifications) {
      await sql`
        insert into notifications
          (project_id, id, member_id, type, ref_id, title, at, count, due_at, sent_at)
        select ${projectId}, * from json_to_recordset(${JSON.stringify(notifications)}) as given (
          id uuid, "memberId" uuid, type text, "refId" uuid, title text, at timestamptz,
          count integer, "dueAt" timestamptz, "sentAt" timestamptz)
        on conflict (id, project_id) do update set
          type = excluded.type, title = excluded.title, at = excluded.at,
          count = excluded.count, sent_at = excluded.sent_at`.execute(db);
    },
    async remove(ids) {
      await db
        .deleteFrom('notifications')
        .where('projectId', '=', projectId)
        .where('id', '=', anyOf(ids))
        .execute();
    },
  };
}

export function notificationDirectory(db: Database): NotificationDirectory {
  return {
    async projectsDue(now) {
      const rows = await db
        .selectFrom('notifications')
        .select('projectId')
        .distinct()
        .where('sentAt', 'is', null)
        .where('dueAt', '<=', now)
        .execute();
      return rows.map(({ projectId }) => projectId);
    },
    listRecipients: (from, to) =>
      db
        .selectFrom('notifications')
        .select(['projectId', 'memberId', sql<string>`max(sent_at)`.as('lastSentAt')])
        .where('sentAt', '>', from)
        .where('sentAt', '<', to)
        .groupBy(['projectId', 'memberId'])
        .execute(),
    async forgetSentBefore(instant) {
      await db.deleteFrom('notifications').where('sentAt', '<', instant).execute();
    },
  };
}
