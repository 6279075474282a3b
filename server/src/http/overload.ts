import { MINUTE } from '@quorate/core';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { Refusal } from '../errors';

/** The fraction of `maxPendingRequests` that one project, token or address may use. */
const MAX_SHARE_PER_KEY = 0.5;
/** The interval at which the app retries while the server is unavailable. */
const RETRY_AFTER_SECONDS = 3;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route's requests are neither counted as pending nor refused for overload. */
    ignoreOverload?: boolean;
  }
  interface FastifyRequest {
    /** Counts `task` as a pending request of `key`, or rejects at once if there are too many. */
    runIfCapacity<T>(key: string, task: () => T | Promise<T>): Promise<T>;
  }
}

/**
 * Bounds the requests that are being authenticated or handled. It counts work and not connections:
 * a slow upload or download takes no capacity, and a request whose client has left still does.
 */
export function registerOverloadGuard(
  api: FastifyInstance,
  { settings, clock, log }: Context
): void {
  const { maxPendingRequests } = settings;
  /** One item per pending request. */
  const pendingKeys: string[] = [];
  let lastWarningTime = -Infinity;

  function requireCapacity(key: string): void {
    const hasCapacity =
      pendingKeys.length < maxPendingRequests &&
      pendingKeys.filter((other) => other === key).length < maxPendingRequests * MAX_SHARE_PER_KEY;
    if (hasCapacity) return;
    if (Math.abs(clock.now() - lastWarningTime) >= MINUTE) {
      lastWarningTime = clock.now();
      log.warn(
        { pendingCount: pendingKeys.length },
        'Too many pending requests: refusing new ones'
      );
    }
    throw new Refusal('unavailable', { retryAfter: RETRY_AFTER_SECONDS });
  }

  api.decorateRequest('runIfCapacity', async function (key, task) {
    if (this.routeOptions.config.ignoreOverload) return task();
    requireCapacity(key);
    pendingKeys.push(key);
    try {
      return await task();
    } finally {
      pendingKeys.splice(pendingKeys.indexOf(key), 1);
    }
  });

  api.addHook('onRoute', (route) => {
    if (route.config?.ignoreOverload) return;
    const { handler } = route;
    route.handler = function (request, reply) {
      // `caller` is unset on the routes that are open to anyone.
      const key = request.caller?.projectId ?? request.ip;
      return request.runIfCapacity(key, () => handler.call(this, request, reply));
    };
  });
}
