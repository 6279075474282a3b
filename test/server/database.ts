import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { dropDatabase, ensureDatabase } from '../../dev/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own. The server migrates it as it starts. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `quorate_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Runs `text` on a new connection. Returns the rows if `text` is a single statement. */
export async function executeSql(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}
