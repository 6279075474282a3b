import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import type { Database } from '../../../server/src/store/database';
import { createPool, type Pool } from '../../../server/src/store/pool';
import { runTransaction } from '../../../server/src/store/transaction';
import { createTestDatabase, type TestDatabase } from '../../server/database';

const UNIQUE_VIOLATION = { code: '23505' };

let database: TestDatabase;
let pool: Pool;

beforeAll(async () => {
  database = await createTestDatabase();
  // With one connection, each test also shows that the previous one left it usable.
  pool = createPool({ url: database.url, poolSize: 1 });
  await pool.query('create table items (id integer primary key)', []);
});
beforeEach(async () => void (await pool.query('delete from items', [])));
afterAll(async () => {
  await pool.end();
  await database.drop();
});

async function insertItems(db: Database, ids: number[]): Promise<void> {
  for (const id of ids) await db.sendStatement(sql`insert into items values (${id})`);
}

async function listStoredIds(): Promise<number[]> {
  return (await pool.query('select id from items order by id', [])).rows.map(({ id }) => id);
}

test('sent statements are committed when the transaction resolves', async () => {
  await runTransaction(pool, 'write', (db) => insertItems(db, [1, 2]));

  expect(await listStoredIds()).toEqual([1, 2]);
});

test('a query sees the statements sent before it', async () => {
  const rows = await runTransaction(pool, 'write', async (db) => {
    await insertItems(db, [1]);
    return db.queryRows(sql`select id from items`);
  });

  expect(rows).toEqual([{ id: 1 }]);
});

test('a failed last statement rejects the transaction and stores nothing', async () => {
  const transaction = runTransaction(pool, 'write', (db) => insertItems(db, [1, 2, 2]));

  await expect(transaction).rejects.toMatchObject(UNIQUE_VIOLATION);
  expect(await listStoredIds()).toEqual([]);
});

test("a transaction rejects with its failed statement's error, not a later query's", async () => {
  const transaction = runTransaction(pool, 'write', async (db) => {
    await insertItems(db, [1, 1]);
    await db.queryRows(sql`select id from items`);
  });

  await expect(transaction).rejects.toMatchObject(UNIQUE_VIOLATION);
});

test('an error thrown by the work rolls back the statements already sent', async () => {
  const transaction = runTransaction(pool, 'write', async (db) => {
    await insertItems(db, [1]);
    throw new Error('Work failed');
  });

  await expect(transaction).rejects.toThrow('Work failed');
  expect(await listStoredIds()).toEqual([]);
});

test('a statement is refused once its transaction has ended', async () => {
  const db = await runTransaction(pool, 'write', async (db) => db);

  await expect(insertItems(db, [1])).rejects.toThrow('failed or ended');
});
