import { randomBytes } from 'node:crypto';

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
