import type { FastifyInstance } from 'fastify';

import { applyChange, type Change, type ProjectView, type Reach } from '../changes';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { createKeyedLimiter } from '../store/keyedLimiter';

/** Leaves most of the connection pool to the other projects. */
const READ_CONCURRENCY_PER_PROJECT = 2;

declare module 'fastify' {
  interface FastifyRequest {
    /** Runs a potentially large read of the caller's project, outside any transaction. */
    readProject<T>(read: (view: ProjectView) => Promise<T>): Promise<T>;
    /** Runs a write to the caller's project through `applyChange`. */
    change<T>(reach: Reach, write: (change: Change) => Promise<T>): Promise<T>;
  }
}

/** Confines each authenticated request to the project of its token. */
export function registerProjectScope(api: FastifyInstance, context: Context): void {
  const limitReads = createKeyedLimiter(READ_CONCURRENCY_PER_PROJECT);

  api.decorateRequest('readProject', function (read) {
    const { caller } = this;
    return limitReads(caller.projectId, async () => {
      const data = context.store.of(caller.projectId);
      return read({ data, roster: await context.rosterOf(caller, data) });
    });
  });
  api.decorateRequest('change', function (reach, write) {
    return applyChange(context, this.caller, reach, write);
  });

  api.addHook('preHandler', async ({ routeOptions, params, caller }) => {
    const hasProjectId = routeOptions.url?.startsWith('/projects/:id');
    if (hasProjectId && (params as { id: string }).id !== caller.projectId)
      throw new Refusal('not_found');
  });
}
