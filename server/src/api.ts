import compress from '@fastify/compress';

import type { Context } from './context';
import { absenceRoutes } from './features/absences/routes';
import { deviceRoutes } from './features/devices/routes';
import { registerEventRoutes } from './features/events/routes';
import { registerFeedRoutes } from './features/feeds/routes';
import { healthRoutes } from './features/health/routes';
import { registerMeetingRoutes } from './features/meetings/routes';
import { notificationRoutes } from './features/notifications/routes';
import { pollRoutes } from './features/polls/routes';
import { projectRoutes } from './features/projects/routes';
import { registerRosterRoutes } from './features/roster/routes';
import { registerSeriesRoutes } from './features/series/routes';
import { registerSnapshotRoutes } from './features/snapshots/routes';
import { guardAccess } from './http/access';
import { readInput } from './http/input';
import { describeApi } from './http/openapi';
import { registerOverloadGuard } from './http/overload';
import { registerProjectScope } from './http/projectScope';
import type { Api } from './http/routes';
import { recordRoutes, type RouteEntry } from './http/routeTable';

const FEATURES = [
  healthRoutes,
  projectRoutes,
  deviceRoutes,
  registerSnapshotRoutes,
  registerEventRoutes,
  registerRosterRoutes,
  registerMeetingRoutes,
  registerSeriesRoutes,
  absenceRoutes,
  pollRoutes,
  notificationRoutes,
  registerFeedRoutes,
];

export async function serveApi(api: Api, context: Context, table: RouteEntry[]): Promise<void> {
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // A smaller response fits TCP's initial window, so compressing it saves no round trip.
    threshold: 8 * 1024,
    // Covers a full notification list. At this size a stream costs more than the compression.
    syncThreshold: 64 * 1024,
  });
  // A browser's cache would keep a project's data after the device has left it.
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  api.setSerializerCompiler(() => (body) => JSON.stringify(body));
  readInput(api);
  registerOverloadGuard(api, context);
  await guardAccess(api, context);
  registerProjectScope(api, context);
  await describeApi(api);
  recordRoutes(api, table);
  for (const addRoutes of FEATURES) await addRoutes(api, context);
}
