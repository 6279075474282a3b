import { LIMITS } from '@quorate/core';
import Fastify, { type FastifyInstance } from 'fastify';

import { serveApi } from './api';
import type { Context, Dependencies } from './context';
import { Refusal } from './errors';
import { createStreamRegistry } from './features/events/streamRegistry';
import { createMeetingCache } from './features/meetings/cache';
import { createRosterCache } from './features/roster/cache';
import { serveAppLinks } from './features/web/appLinks';
import { serveBrowserApp } from './features/web/routes';
import { sendFailure } from './http/failures';
import { setHeaders } from './http/headers';
import { createLoggerOptions, RedactingLogController } from './http/logging';
import type { RouteEntry } from './http/routeTable';
import { createJobs } from './jobs';
import { startScheduler } from './scheduler';

/** How long the requests under way get to finish when the server stops. */
const GRACE = 5000;

export interface Server {
  /** Where this machine reaches it. */
  localUrl: string;
  routes: RouteEntry[];
  /** Runs the scheduled jobs that are due, without waiting for the next tick. */
  runDueJobs(): Promise<void>;
  /** Ends the streams, finishes the requests under way, and closes the store. */
  stop(): Promise<void>;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A connection that was busy when closing began would otherwise be kept alive afterwards.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Serves the API and, when `webRoot` is given, the browser app in that directory. */
export async function startServer(dependencies: Dependencies, webRoot?: string): Promise<Server> {
  const { settings, store } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(settings.logLevel),
    logController: new RedactingLogController(),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    return503OnClosing: false,
    frameworkErrors: sendFailure,
  });
  const context: Context = {
    ...dependencies,
    log: app.log,
    meetingCache: createMeetingCache(store),
    rosterOf: createRosterCache(),
    streams: createStreamRegistry(store),
  };
  const routes: RouteEntry[] = [];

  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) => sendFailure(new Refusal('not_found'), request, reply));
  await setHeaders(app, settings);
  await app.register((api) => serveApi(api.withTypeProvider(), context, routes));
  serveAppLinks(app, settings);
  if (webRoot) await serveBrowserApp(app, webRoot);
  const localUrl = await app.listen({ host: settings.host, port: settings.port });
  const scheduler = startScheduler(createJobs(context), context);

  return {
    localUrl,
    routes,
    runDueJobs: scheduler.runDueJobs,
    async stop() {
      await Promise.all([drain(app), scheduler.stop()]);
      await store.close();
    },
  };
}
