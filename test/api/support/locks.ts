import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

import { executeSql } from '../../server/database';

/** Takes the project's write lock, and returns the function that releases it. */
export async function lockProject(databaseUrl: string, projectId: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from projects where id = $1 for no key update', [projectId]);
  return () => client.query('commit');
}

export async function waitForBlockedQueries(databaseUrl: string, expectedCount: number) {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => executeSql(databaseUrl, query)).toHaveLength(expectedCount);
}
