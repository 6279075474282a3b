import { sql } from 'kysely';

import { createAbsenceDirectory, createAbsenceRepository } from '../features/absences/queries';
import { createDeviceDirectory, createDeviceRepository } from '../features/devices/queries';
import { createSignalBus } from '../features/events/queries';
import { createMeetingRepository } from '../features/meetings/queries';
import {
  createNotificationDirectory,
  createNotificationRepository,
} from '../features/notifications/queries';
import { createPollDirectory, createPollRepository } from '../features/polls/queries';
import { createProjectDirectory, createProjectRepository } from '../features/projects/queries';
import { createRosterRepository } from '../features/roster/queries';
import { createSnapshotRepository } from '../features/snapshots/queries';
import { createTallyRepository } from '../features/tallies/queries';
import type { DatabaseSettings } from '../settings';
import { createDatabase, type Database } from './database';
import { createKeyedLimiter } from './keyedLimiter';
import { runMigrations } from './migrations';
import { createPool } from './pool';
import type { Directory, Repositories, Store } from './store';
import { runTransaction } from './transaction';

function createRepositories(db: Database, projectId: string): Repositories {
  return {
    project: createProjectRepository(db, projectId),
    devices: createDeviceRepository(db, projectId),
    roster: createRosterRepository(db, projectId),
    meetings: createMeetingRepository(db, projectId),
    absences: createAbsenceRepository(db, projectId),
    polls: createPollRepository(db, projectId),
    notifications: createNotificationRepository(db, projectId),
    snapshot: createSnapshotRepository(db, projectId),
  };
}

function createDirectory(db: Database): Directory {
  return {
    projects: createProjectDirectory(db),
    devices: createDeviceDirectory(db),
    absences: createAbsenceDirectory(db),
    polls: createPollDirectory(db),
    notifications: createNotificationDirectory(db),
    tallies: createTallyRepository(db),
  };
}

/** SQL_ASCII stores any bytes unchanged. Every other non-UTF8 encoding rejects some names. */
async function requireUnicodeEncoding(db: Database): Promise<void> {
  const query = sql<{ encoding: string }>`select current_setting('server_encoding') as encoding`;
  const encoding = (await db.queryRows(query))[0]?.encoding;
  if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII')
    throw new Error(
      `The database encoding is ${encoding}. Create it with: createdb -E UTF8 -T template0`
    );
}

export async function openPostgresStore(settings: DatabaseSettings): Promise<Store> {
  await runMigrations(settings.url);
  const pool = createPool(settings);
  const db = createDatabase({ query: pool.query, send: pool.query });
  await requireUnicodeEncoding(db);
  const limitWrites = createKeyedLimiter(1);

  return {
    directory: createDirectory(db),
    signals: createSignalBus(db, settings.url),
    of: (projectId) => createRepositories(db, projectId),
    read: (projectId, work) =>
      runTransaction(pool, 'read', (tx) => work(createRepositories(tx, projectId))),
    write: (projectId, work) =>
      limitWrites(projectId, () =>
        runTransaction(pool, 'write', (tx) => work(createRepositories(tx, projectId)))
      ),
    count: (keys, work) =>
      limitWrites(keys[0], () =>
        runTransaction(pool, 'write', async (tx) => {
          for (const key of keys)
            await tx.queryRows(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
          return work(createDirectory(tx));
        })
      ),
    async ping() {
      await db.queryRows(sql`select 1`);
    },
    close: pool.end,
  };
}
