import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';

import { createAbsenceDirectory, createAbsenceRepository } from '../features/absences/queries';
import { createDeviceDirectory, createDeviceRepository } from '../features/devices/queries';
import { postgresSignals } from '../features/events/queries';
import { createMeetingRepository } from '../features/meetings/queries';
import {
  createNotificationDirectory,
  createNotificationRepository,
} from '../features/notifications/queries';
import { createPollRepository, pollDirectory } from '../features/polls/queries';
import { createProjectRepository, projectDirectory } from '../features/projects/queries';
import { rosterQueries } from '../features/roster/queries';
import { createSnapshotRepository } from '../features/snapshots/queries';
import { tallyQueries } from '../features/tallies/queries';
import type { DatabaseSettings } from '../settings';
import { createKeyedLimiter } from './keyedLimiter';
import { runMigrations } from './migrations';
import { createPool } from './pool';
import type { Directory, Repositories, Store } from './store';
import type { Database } from './tables';

function createRepositories(db: Database, projectId: string): Repositories {
  return {
    project: createProjectRepository(db, projectId),
    devices: createDeviceRepository(db, projectId),
    roster: rosterQueries(db, projectId),
    meetings: createMeetingRepository(db, projectId),
    absences: createAbsenceRepository(db, projectId),
    polls: createPollRepository(db, projectId),
    notifications: createNotificationRepository(db, projectId),
    snapshot: createSnapshotRepository(db, projectId),
  };
}

function createDirectory(db: Database): Directory {
  return {
    projects: projectDirectory(db),
    devices: createDeviceDirectory(db),
    absences: createAbsenceDirectory(db),
    polls: pollDirectory(db),
    notifications: createNotificationDirectory(db),
    tallies: tallyQueries(db),
  };
}

/** SQL_ASCII stores any bytes unchanged. Every other non-UTF8 encoding rejects some names. */
async function requireUnicodeEncoding(db: Database): Promise<void> {
  const { rows } = await sql<{ serverEncoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.serverEncoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII')
    throw new Error(
      `The database encoding is ${encoding}. Create it with: createdb -E UTF8 -T template0`
    );
}

export async function openPostgresStore(settings: DatabaseSettings): Promise<Store> {
  await runMigrations(settings.url);
  const db: Database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(settings) }),
    plugins: [new CamelCasePlugin()],
  });
  await requireUnicodeEncoding(db);
  const limitWrites = createKeyedLimiter(1);
  // Under a stricter level, a writer that had waited for a lock would fail instead of going on.
  const writeTransaction = db.transaction().setIsolationLevel('read committed');
  const readTransaction = db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only');

  return {
    directory: createDirectory(db),
    signals: postgresSignals(db, settings.url),
    of: (projectId) => createRepositories(db, projectId),
    read: (projectId, work) =>
      readTransaction.execute((tx) => work(createRepositories(tx, projectId))),
    write: (projectId, work) =>
      limitWrites(projectId, () =>
        writeTransaction.execute((tx) => work(createRepositories(tx, projectId)))
      ),
    count: (keys, work) =>
      limitWrites(keys[0], () =>
        writeTransaction.execute(async (tx) => {
          for (const key of keys)
            await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(tx);
          return work(createDirectory(tx));
        })
      ),
    async ping() {
      await sql`select 1`.execute(db);
    },
    close: () => db.destroy(),
  };
}
