import { createLocalPushGateway } from '../../../dev/localPush';
import type { Dependencies } from '../../../server/src/context';
import { createStreamGateway } from '../../../server/src/features/notifications/streamGateway';
import type { RouteEntry } from '../../../server/src/http/routeTable';
import { type Server, startServer } from '../../../server/src/server';
import { readSettings } from '../../../server/src/settings';
import { freePort } from '../port';
import { createMemoryStore } from './store';

export interface ServerOptions extends Partial<Omit<Dependencies, 'settings'>> {
  /** Settings, by the names that an operator uses. */
  env?: Record<string, string>;
  webRoot?: string;
}

export type RunningServer = Server & { url: string };

/**
 * The real routes and services in this process, over in-memory repositories unless given a store.
 * A notification goes to `push` and on to the member's event stream.
 */
export async function startMemoryServer({
  store = createMemoryStore(),
  push = createLocalPushGateway(),
  clock = Date,
  env,
  webRoot,
}: ServerOptions = {}): Promise<RunningServer> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = readSettings({
    PORT: String(port),
    PUBLIC_URL: url,
    PROJECTS_PER_HOUR: '1000000',
    LOG_LEVEL: 'error',
    ...env,
  });
  const stream = createStreamGateway(store.signals);
  const both: Dependencies['push'] = {
    async send(...notification) {
      await Promise.all([push.send(...notification), stream.send(...notification)]);
    },
  };
  return { ...(await startServer({ settings, store, clock, push: both }, webRoot)), url };
}

export async function loadRouteTable(): Promise<RouteEntry[]> {
  const server = await startMemoryServer();
  await server.stop();
  return server.routes;
}
