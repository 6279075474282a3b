import { sql } from 'kysely';

import type { Database } from '../../store/tables';
import type { DeviceDirectory, DeviceRepository } from './repository';

const sessions = (db: Database) =>
  db
    .selectFrom('devices')
    .innerJoin('projects', 'projects.id', 'projectId')
    .select(['devices.id as deviceId', 'projectId', 'deletedAt as projectDeletedAt'])
    .select(['memberId', 'nameTaken', 'endReason', 'notificationsOn', 'feedHash', 'lastSeen'])
    .select(['claimedAt', 'revision', 'stamp', 'rosterStamp']);

export function deviceQueries(db: Database, projectId: string): DeviceRepository {
  const devices = () => db.selectFrom('devices').where('projectId', '=', projectId);
  const changing = () => db.updateTable('devices').where('projectId', '=', projectId);
  return {
    session: (id) =>
      sessions(db)
        .where('projectId', '=', projectId)
        .where('devices.id', '=', id)
        .executeTakeFirst(),
    async holderOf(memberId) {
      return (await devices().select('id').where('memberId', '=', memberId).executeTakeFirst())?.id;
    },
    async add(device) {
      await db
        .insertInto('devices')
        .values({ ...device, projectId })
        .execute();
    },
    async update(id, patch) {
      await changing().set(patch).where('id', '=', id).execute();
    },
    async endNameless(endReason) {
      await changing()
        .set({ endReason })
        .where('memberId', 'is', null)
        .where('endReason', 'is', null)
        .execute();
    },
    async trimNameless(keepCount) {
      const excessIds = devices()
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

export function deviceDirectory(db: Database): DeviceDirectory {
  const all = sessions(db);
  return {
    withToken: (hash) => all.where('tokenHash', '=', hash).executeTakeFirst(),
    withFeed: (hash) => all.where('feedHash', '=', hash).executeTakeFirst(),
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
