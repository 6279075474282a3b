import { onTestFinished } from 'vitest';

import { createTestDatabase, executeSql } from '../../server/database';
import { startRelease } from '../../server/release';
import { startDatabaseProxy } from './databaseProxy';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** A database for one test, and its server processes. All are removed when the test finishes. */
export async function createDeployment() {
  const { url: databaseUrl, drop } = await createTestDatabase();
  onTestFinished(drop);

  function runQuery(text: string, values?: unknown[]) {
    return executeSql(databaseUrl, text, values);
  }

  async function startServer(env?: Record<string, string>) {
    const server = await startRelease({ databaseUrl, env });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  async function startProxy() {
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.close);
    return proxy;
  }

  /** Starts a server whose database connections pass through its own `proxy`. */
  async function startProxiedServer(env?: Record<string, string>) {
    const proxy = await startProxy();
    return { ...(await startServer({ ...env, DATABASE_URL: proxy.databaseUrl })), proxy };
  }

  /** Skips the minute that a second notification about one meeting has to wait. */
  async function expireNotificationDelay(projectId: string) {
    await runQuery(
      "update notifications set due_at = due_at - interval '1 minute' where sent_at is null and project_id = $1",
      [projectId]
    );
  }

  return {
    databaseUrl,
    runQuery,
    startServer,
    startProxy,
    startProxiedServer,
    expireNotificationDelay,
  };
}
