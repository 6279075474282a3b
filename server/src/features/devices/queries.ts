import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../store/database';
import type { DeviceDirectory, DeviceRepository, Session } from './repository';

const SESSION_COLUMNS = sql.raw(`devices.id as "deviceId", project_id as "projectId",
  deleted_at as "projectDeletedAt", member_id as "memberId", name_taken as "nameTaken",
  end_reason as "endReason", notifications_on as "notificationsOn", feed_hash as "feedHash",
  last_seen as "lastSeen", claimed_at as "claimedAt", revision, stamp, roster_stamp as "rosterStamp"`);

async function querySession(
  db: Database,
  condition: RawBuilder<boolean>
): Promise<Session | undefined> {
  const query = sql<Session>`select ${SESSION_COLUMNS}
    from devices join projects on projects.id = project_id where ${condition}`;
  return (await db.queryRows(query))[0];
}

export function createDeviceRepository(db: Database, projectId: string): DeviceRepository {
  const selectDevices = () => db.selectFrom('devices').where('projectId', '=', projectId);
  const updateDevices = () => db.updateTable('devices').where('projectId', '=', projectId);
  return {
    findSession: (id) => querySession(db, sql`project_id = ${projectId} and devices.id = ${id}`),
    async holderOf(memberId) {
      return (
        await selectDevices().select('id').where('memberId', '=', memberId).executeTakeFirst()
      )?.id;
    },
    async add(device) {
      await db
        .insertInto('devices')
        .values({ ...device, projectId })
        .execute();
    },
    async update(id, patch) {
      await updateDevices().set(patch).where('id', '=', id).execute();
    },
    async endNameless(endReason) {
      await updateDevices()
        .set({ endReason })
        .where('memberId', 'is', null)
        .where('endReason', 'is', null)
        .execute();
    },
    async trimNameless(keepCount) {
      const excessIds = selectDevices()
        .select('id')
        .where('memberId', 'is', null)
        .orderBy('claimedAt', 'desc')
        .offset(keepCount);
      await db
        .deleteFrom('devices')
        .where('projectId', '=', projectId)
        // `any(array(…))` evaluates the subquery once, whatever the planner's row estimates.
        .where('id', '=', sql<string>`any(array${excessIds})`)
        .execute();
    },
  };
}

export function createDeviceDirectory(db: Database): DeviceDirectory {
  return {
    findByToken: (hash) => querySession(db, sql`token_hash = ${hash}`),
    findByFeed: (hash) => querySession(db, sql`feed_hash = ${hash}`),
    async deleteNamelessIdleSince(instant) {
      await db
        .deleteFrom('devices')
        .where('memberId', 'is', null)
        .where('claimedAt', '<', instant)
        .where('lastSeen', '<', instant)
        .execute();
    },
  };
}
