import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Settings } from '../settings';

const SELF = "'self'";
const NONE = "'none'";

export async function setHeaders(app: FastifyInstance, settings: Settings): Promise<void> {
  // Over plain HTTP, the HTTPS-only headers break the page or cause browser warnings.
  const isHttps = settings.publicUrl.startsWith('https:');
  const applySecurityHeaders = helmet({
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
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
        ...(isHttps && { upgradeInsecureRequests: [] }),
      },
    },
  });
  // @fastify/helmet would rebuild this middleware on every request.
  app.addHook('onRequest', (request, reply, done) =>
    applySecurityHeaders(request.raw, reply.raw, (error) => done(error as Error | undefined))
  );

  // Any origin is safe: authentication is by bearer token, which browsers never attach implicitly.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    strictPreflight: false,
    maxAge: 7200,
  });
}
