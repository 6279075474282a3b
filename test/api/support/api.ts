import { afterAll, beforeAll, beforeEach, inject } from 'vitest';

import { createLocalPushGateway } from '../../../dev/localPush';
import { openPostgresStore } from '../../../server/src/store/postgres';
import type { Store } from '../../../server/src/store/store';
import { type CouncilPlan, type Endpoint, seedCouncil, send } from '../../server/client';
import { createTestDatabase, type TestDatabase } from '../../server/database';
import {
  type RunningServer,
  type ServerOptions,
  startMemoryServer,
} from '../../server/memory/server';
import { createMemoryStore } from '../../server/memory/store';
import { holdToContract } from './contract';
import { TODAY, TOWN } from './town';

declare module 'vitest' {
  interface ProvidedContext {
    store: 'memory' | 'postgres';
  }
}

/** A server for one test file, on the store that this run is for. Each test starts at `TODAY`. */
export function useApi(options: Pick<ServerOptions, 'env' | 'webRoot'> = {}) {
  let now = TODAY;
  let database: TestDatabase | undefined;
  const api = {
    push: createLocalPushGateway(),
    store: undefined as unknown as Store,
    server: undefined as unknown as RunningServer,
    endpoint: undefined as unknown as Endpoint,
    now: () => now,
    council: (plan: CouncilPlan = TOWN) => seedCouncil(api.endpoint, plan),
    /** With no token. */
    send: (method: string, path: string, body?: unknown, headers?: Record<string, string>) =>
      send({ ...api.endpoint, headers }, method, path, body),
    /** Moves the clock on, and lets the server do what has become due. */
    async pass(millis: number) {
      now += millis;
      await api.server.runDueJobs();
    },
  };

  beforeAll(async () => {
    if (inject('store') === 'postgres') database = await createTestDatabase();
    api.store = database
      ? await openPostgresStore({ url: database.url, poolSize: 3 })
      : createMemoryStore();
    api.server = await startMemoryServer({
      ...options,
      store: api.store,
      push: api.push,
      clock: api,
    });
    api.endpoint = { url: api.server.url, inspect: holdToContract(api.server.routes) };
  });
  beforeEach(async () => {
    now = TODAY;
    // Restarts the hourly jobs' intervals from the reset clock.
    await api.server.runDueJobs();
  });
  afterAll(async () => {
    await api.server?.stop();
    await database?.drop();
  });
  return api;
}
