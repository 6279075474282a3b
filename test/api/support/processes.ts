import { afterAll, beforeAll } from 'vitest';

import { createTestDatabase, type TestDatabase } from '../../server/database';
import { type Release, startRelease } from '../../server/release';

/** Two processes of the release, started together on one empty database, for one test file. */
export function useTwoProcesses(env?: Record<string, string>) {
  let database: TestDatabase;
  let releases: Release[] = [];
  beforeAll(async () => {
    database = await createTestDatabase();
    releases = await Promise.all(
      [0, 1].map(() => startRelease({ databaseUrl: database.url, env }))
    );
  });
  afterAll(async () => {
    await Promise.all(releases.map((release) => release.stop()));
    await database?.drop();
  });
  return {
    databaseUrl: () => database.url,
    /** One process for even turns, the other for odd ones. */
    either: (turn: number) => ({ url: releases[turn % 2]!.url }),
  };
}

/** One release process for a test file. It crashes if its heap exceeds 256 MB. */
export function useMemoryCappedProcess(env?: Record<string, string>) {
  const server = { url: '', databaseUrl: '' };
  beforeAll(async () => {
    const database = await createTestDatabase();
    server.databaseUrl = database.url;
    return database.drop;
  });
  beforeAll(async () => {
    const cappedEnv = { NODE_OPTIONS: '--max-old-space-size=256', ...env };
    const release = await startRelease({ databaseUrl: server.databaseUrl, env: cappedEnv });
    server.url = release.url;
    return () => release.stop();
  });
  return server;
}
