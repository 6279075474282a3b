import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { DAY, MINUTE, toInstant, toMillis } from '@quorate/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { Refusal } from '../errors';
import { type Access, admit, type Caller } from '../features/devices/access';
import { digest } from '../secrets';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to anyone. */
    caller: Caller;
  }
}

/** A route that says nothing is closed to all but members. */
export const DEFAULT_ACCESS: Access = 'member';

/** The client's address. One household holds a whole IPv6 /64, so that counts as one. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip, 64);
}

function tokenHashOf({ headers }: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unknown_token');
  return digest(token);
}

export async function guardAccess(api: FastifyInstance, context: Context): Promise<void> {
  const { store, clock, settings } = context;
  await api.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    timeWindow: MINUTE,
    cache: 20_000,
    keyGenerator: tokenHashOf,
  });
  const countRequest = api.createRateLimit();

  api.decorateRequest('caller');

  api.addHook('onRequest', async (request) => {
    const { access = DEFAULT_ACCESS } = request.routeOptions.config;
    if (access === 'anyone') return;
    const count = await countRequest(request);
    if (!count.isAllowed && count.isExceeded)
      throw new Refusal('too_many_attempts', {
        retryAfter: count.ttlInSeconds,
        message: `The limit is ${count.max} requests a minute.`,
      });

    const tokenHash = tokenHashOf(request);
    const session = await request.runIfCapacity(tokenHash, () =>
      store.directory.devices.findByToken(tokenHash)
    );
    request.caller = admit(session, access);
    const { projectId, deviceId, lastSeen } = request.caller;
    if (clock.now() - toMillis(lastSeen) > DAY)
      await store.of(projectId).devices.update(deviceId, { lastSeen: toInstant(clock.now()) });
  });
}
