import { ERROR_STATUS } from '@quorate/core';
import { expect } from 'vitest';
import { ArraySchema, ObjectSchema } from 'yup';

import { failure } from '../../../server/src/http/answers';
import type { RouteEntry } from '../../../server/src/http/routeTable';
import type { Endpoint } from '../../server/client';

/** The paths of the keys that a schema does not declare: each would be a leak. */
function undeclared(schema: unknown, value: unknown, path = ''): string[] {
  if (schema instanceof ArraySchema && Array.isArray(value))
    return value.flatMap((item) => undeclared(schema.innerType, item, path));
  if (!(schema instanceof ObjectSchema) || !value || path === '.error.fields') return [];
  return Object.entries(value).flatMap(([key, item]) =>
    key in schema.fields ? undeclared(schema.fields[key], item, `${path}.${key}`) : `${path}.${key}`
  );
}

/** Holds every answer against the schema that its route declares for its status. */
export function holdToContract(routes: RouteEntry[]): Endpoint['inspect'] {
  const matchers = routes.map((route) => ({
    ...route,
    pattern: new RegExp(`^${route.method} ${route.url.replace(/:\w+/g, '[^/]+')}(\\?|$)`),
  }));
  return (method, path, { status, body, error }) => {
    const route = matchers.find(({ pattern }) => pattern.test(`${method} ${path}`));
    const schema = status >= 400 ? failure : route?.response[status];
    expect(schema, `${method} ${path} declares ${status}`).toBeDefined();
    schema!.validateSync(body, { strict: true });
    expect(undeclared(schema, body)).toEqual([]);
    if (error) expect(status).toBe(ERROR_STATUS[error.code]);
  };
}
