import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { runner } from 'node-pg-migrate';

import { absenceQueries, createAbsenceDirectory } from '../features/absences/queries';
import { deviceDirectory, deviceQueries } from '../features/devices/queries';
import { postgresSignals } from '../features/events/queries';
import { meetingQueries } from '../features/meetings/queries';
import { notificationDirectory, notificationQueries } from '../features/notifications/queries';
import { pollDirectory, pollQueries } from '../features/polls/queries';
import { projectDirectory, projectQueries } from '../features/projects/queries';
import { rosterQueries } from '../features/roster/queries';
import { tallyQueries } from '../features/tallies/queries';
import { MIGRATIONS } from '../paths';
import type { DatabaseSettings } from '../settings';
import { createKeyedLimiter } from './keyedLimiter';
import { createPool } from './pool';
import type { Directory, Repositories, Store } from './store';
import type { Database } from './tables';

function repositories(db: Database, projectId: string): Repositories {
  return {
    project: projectQueries(db, projectId),
    devices: deviceQueries(db, projectId),
    roster: rosterQueries(db, projectId),
    meetings: meetingQueries(db, projectId),
    absences: absenceQueries(db, projectId),
    polls: pollQueries(db, projectId),
    notifications: notificationQueries(db, projectId),
  };
}

function createDirectory(db: Database): Directory {
  return {
    projects: projectDirectory(db),
    devices: deviceDirectory(db),
    absences: createAbsenceDirectory(db),
    polls: pollDirectory(db),
    notifications: notificationDirectory(db),
    tallies: tallyQueries(db),
  };
}

/** Processes that start together wait for the first one to finish. */
async function migrate(url: string): Promise<void> {
  const quiet = (): void => undefined;
  await runner({
    databaseUrl: { connectionString: url, connectionTimeoutMillis: 10_000 },
    dir: MIGRATIONS,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: quiet, warn: quiet, error: quiet },
  }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database cannot be prepared: ${cause.message || cause.code}`, { cause });
  });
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
  await migrate(settings.url);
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
    of: (projectId) => repositories(db, projectId),
    read: (projectId, work) => readTransaction.execute((tx) => work(repositories(tx, projectId))),
    write: (projectId, work) =>
      limitWrites(projectId, () =>
        writeTransaction.execute((tx) => work(repositories(tx, projectId)))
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
