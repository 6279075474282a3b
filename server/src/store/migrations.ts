import { runner } from 'node-pg-migrate';

import { MIGRATIONS } from '../paths';

/** Processes that start together wait on an advisory lock until the first one has finished. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const discardLog = (): void => undefined;
  await runner({
    databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 10_000 },
    dir: MIGRATIONS,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: discardLog, warn: discardLog, error: discardLog },
  }).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`The database cannot be prepared: ${cause.message || cause.code}`, { cause });
  });
}
