import type { QueryResult } from 'pg';

import { createDatabase, type Database } from './database';
import type { Pool } from './pool';

const BEGIN_STATEMENTS = {
  // Under a stricter level, a writer that had waited for a lock would fail instead of continuing.
  write: 'begin isolation level read committed',
  read: 'begin isolation level repeatable read read only',
};

/**
 * Runs `work` in a transaction, and resolves once that has committed. Unlike Kysely's transactions,
 * it pipelines: `begin` shares the round trip of the first query, and `commit` that of the last
 * statements.
 */
export async function runTransaction<T>(
  pool: Pool,
  mode: keyof typeof BEGIN_STATEMENTS,
  work: (db: Database) => Promise<T>
): Promise<T> {
  const connection = await pool.connect();
  const results: Promise<QueryResult>[] = [];
  let isOpen = true;

  function startQuery(text: string, values: unknown[]): Promise<QueryResult> {
    if (!isOpen) throw new Error('Cannot run a query in a transaction that has failed or ended.');
    const result = connection.query(text, values);
    result.catch(() => (isOpen = false));
    results.push(result);
    return result;
  }

  const db = createDatabase({
    query: startQuery,
    send: async (text, values) => void startQuery(text, values),
  });

  try {
    void startQuery(BEGIN_STATEMENTS[mode], []);
    const value = await work(db);
    void startQuery('commit', []);
    isOpen = false;
    // After a failed statement, PostgreSQL answers `commit` with a rollback and no error.
    await Promise.all(results);
    connection.release();
    return value;
  } catch (error) {
    isOpen = false;
    await connection.query('rollback', []).then(connection.release, connection.close);
    // The first failed query is the cause: the later ones fail because it aborted the transaction.
    await Promise.all(results);
    throw error;
  }
}
