import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

export async function setHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  // On plain HTTP, as on a town hall's own network, these break the page or make browsers complain.
  const secure = settings.publicUrl.startsWith('https:');
  await app.register(helmet, {
    strictTransportSecurity: secure && { includeSubDomains: false },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    referrerPolicy: { policy: 'no-referrer' },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:'],
        connectSrc: settings.sentryOrigin ? [SELF, settings.sentryOrigin] : [SELF],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
        ...(secure && { upgradeInsecureRequests: [] }),
      },
    },
  });

  // Only a bearer token grants anything, and another site's page cannot borrow one.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    strictPreflight: false,
    maxAge: 7200,
  });
}
