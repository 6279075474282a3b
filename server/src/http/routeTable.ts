import type { FastifyInstance } from 'fastify';
import type { AnySchema } from 'yup';

import type { Access } from '../features/devices/access';
import { DEFAULT_ACCESS } from './access';

export interface RouteEntry {
  method: string;
  /** A pattern, such as `/meetings/:id`. */
  url: string;
  access: Access;
  summary: string;
  params?: AnySchema;
  querystring?: AnySchema;
  body?: AnySchema;
  /** The response's media type, when it is not JSON. */
  produces?: string[];
  /** By status. Failures all have the shape of `answers.failure`. */
  response: Record<number, AnySchema>;
}

/** Fills the table with every route that is added to `api` from now on. */
export function recordRoutes(api: FastifyInstance, table: RouteEntry[]): void {
  api.addHook('onRoute', ({ method, url, config, schema }) => {
    if (method === 'HEAD') return;
    const access = config?.access ?? DEFAULT_ACCESS;
    table.push({ ...schema, method, url, access } as RouteEntry);
  });
}
