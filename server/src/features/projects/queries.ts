import { sql } from 'kysely';

import type { Database } from '../../store/database';
import { CHANNEL } from '../events/queries';
import type { ProjectDirectory, ProjectRecord, ProjectRepository } from './repository';

const COLUMNS = sql.raw(`id, name, code, creator_member_id as "creatorMemberId", revision, stamp,
  roster_stamp as "rosterStamp", free_meeting_capacity as "freeMeetingCapacity",
  created_at as "createdAt", deleted_at as "deletedAt"`);

export function createProjectRepository(db: Database, id: string): ProjectRepository {
  const selectProject = () => sql<ProjectRecord>`select ${COLUMNS} from projects where id = ${id}`;
  return {
    get: async () => (await db.queryRows(selectProject()))[0],
    lock: async () =>
      (await db.queryRows(sql<ProjectRecord>`${selectProject()} for no key update`))[0],
    async add(project) {
      await db
        .insertInto('projects')
        .values({ ...project, id })
        .execute();
    },
    async update(patch) {
      await db.updateTable('projects').set(patch).where('id', '=', id).execute();
    },
    async publishRevision({ revision, stamp, rosterStamp, freeMeetingCapacity }, signal) {
      await db.sendStatement(sql`
        update projects set revision = ${revision}, stamp = ${stamp}, roster_stamp = ${rosterStamp},
          free_meeting_capacity = ${freeMeetingCapacity}
        where id = ${id} returning pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`);
    },
    async erase() {
      await db.deleteFrom('projects').where('id', '=', id).execute();
    },
  };
}

export function createProjectDirectory(db: Database): ProjectDirectory {
  const projects = db.selectFrom('projects').selectAll();
  return {
    openWithCode: (code) =>
      projects.where('code', '=', code).where('deletedAt', 'is', null).executeTakeFirst(),
    withIdOrName: (text) =>
      projects
        .where(sql<boolean>`lower(${text}) in (id::text, lower(name))`)
        .orderBy('createdAt')
        .execute(),
    deletedBy: (instant) =>
      projects.where('deletedAt', '<=', instant).orderBy('deletedAt').execute(),
  };
}
