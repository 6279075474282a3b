import { sql } from 'kysely';

import type { Database } from '../../store/database';
import { anyOf, hideLength, uuids } from '../../store/sqlHelpers';
import type {
  Notification,
  NotificationDirectory,
  NotificationRepository,
  SentNotification,
} from './repository';

const COLUMNS = sql.raw(`id, member_id as "memberId", type, ref_id as "refId", title, at, count,
  due_at as "dueAt", sent_at as "sentAt"`);

export function createNotificationRepository(
  db: Database,
  projectId: string
): NotificationRepository {
  return {
    listRecent(refIds, since) {
      // `offset 0` forces one index probe per ref id.
      const query = sql<Notification>`
        select ${COLUMNS} from unnest(${hideLength(uuids(refIds))}) as requested_id,
        lateral (select * from notifications where ref_id = requested_id offset 0) as matching
        where project_id = ${projectId} and (sent_at is null or sent_at > ${since})`;
      return db.queryRows(query);
    },
    listDue(now) {
      const query = sql<Notification>`
        select ${COLUMNS} from notifications
        where project_id = ${projectId} and sent_at is null and due_at <= ${now}`;
      return db.queryRows(query);
    },
    listSentTo(memberId, since, limit) {
      const query = sql<SentNotification>`
        select ${COLUMNS} from notifications
        where project_id = ${projectId} and member_id = ${memberId} and sent_at >= ${since}
        order by sent_at desc, position desc limit ${sql.lit(limit)}`;
      return db.queryRows(query);
    },
    async save(notifications) {
      await db.sendStatement(sql`
        insert into notifications
          (project_id, id, member_id, type, ref_id, title, at, count, due_at, sent_at)
        select ${projectId}, * from json_to_recordset(${JSON.stringify(notifications)}) as given (
          id uuid, "memberId" uuid, type text, "refId" uuid, title text, at timestamptz,
          count integer, "dueAt" timestamptz, "sentAt" timestamptz)
        on conflict (id, project_id) do update set
          type = excluded.type, title = excluded.title, at = excluded.at,
          count = excluded.count, sent_at = excluded.sent_at`);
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

export function createNotificationDirectory(db: Database): NotificationDirectory {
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
