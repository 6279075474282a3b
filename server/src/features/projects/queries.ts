import { sql } from 'kysely';

import type { Database } from '../../store/tables';
import { CHANNEL } from '../events/queries';
import type { ProjectDirectory, ProjectRepository } from './repository';

export function projectQueries(db: Database, id: string): ProjectRepository {
  const row = () => db.selectFrom('projects').selectAll().where('id', '=', id);
  return {
    get: () => row().executeTakeFirst(),
    lock: () => row().forNoKeyUpdate().executeTakeFirst(),
    async add(project) {
      await db
        .insertInto('projects')
        .values({ ...project, id })
        .execute();
    },
    async update(patch) {
      await db.updateTable('projects').set(patch).where('id', '=', id).execute();
    },
    async announce(progress, signal) {
      await db
        .updateTable('projects')
        .set(progress)
        .where('id', '=', id)
        .returning(sql`pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`.as('sent'))
        .execute();
    },
    async erase() {
      await db.deleteFrom('projects').where('id', '=', id).execute();
    },
  };
}

export function projectDirectory(db: Database): ProjectDirectory {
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
