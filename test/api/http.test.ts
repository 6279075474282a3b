import { randomUUID } from 'node:crypto';

import { LIMITS } from '@quorate/core';
import { expect, test } from 'vitest';

import { call, send } from '../server/client';
import { useApi } from './support/api';
import { badFields, outcome } from './support/town';

const api = useApi();

test('the API runs without the browser app, and an unknown address is refused in its shape', async () => {
  expect(await outcome(api.send('GET', '/health'))).toBe(200);
  for (const path of [
    '/',
    '/nowhere',
    '/.well-known/assetlinks.json',
    `/feeds/${'a'.repeat(500)}.ics`,
  ])
    expect(await outcome(api.send('GET', path))).toBe('not_found');
  expect(await outcome(api.send('GET', '/meetings/%zz'))).toBe('invalid');
});

test.each(['{"id":', '[]', '"text"', '12'])('the body %s is refused as a whole', async (body) => {
  const { creator } = await api.council();
  expect(await badFields(creator.send('POST', '/members', body))).toEqual(['body']);
});

test('a body may fill 256 KB, with unknown keys of any name and depth', async () => {
  const { creator } = await api.council();
  const deep = '['.repeat(50_000) + ']'.repeat(50_000);
  const body = `{"id":"${randomUUID()}","firstName":"Hugo","constructor":1,"__proto__":{"claimed":true},"deep":${deep}}`;

  expect(await outcome(creator.send('POST', '/members', body.padEnd(LIMITS.bodyBytes + 1)))).toBe(
    'too_large'
  );
  expect(await creator.send('POST', '/members', body.padEnd(LIMITS.bodyBytes))).toMatchObject({
    status: 201,
    body: { claimed: false },
  });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body may be labelled %s',
  async (type) => {
    const { creator, memberId } = await api.council();
    const device = creator.via({ headers: { 'content-type': type } });

    expect(await outcome(device.send('POST', `/members/${memberId('Marc')}/claim`, ''))).toBe(200);
    expect(await outcome(device.send('DELETE', '/feed'))).toBe(204);
  }
);

test('a page on another origin may call the API and read its ETag and Retry-After', async () => {
  const origin = { origin: 'http://localhost:8081' };
  const asking = {
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization',
  };
  const preflight = await send(
    { url: api.server.url, headers: { ...origin, ...asking } },
    'OPTIONS',
    '/memberships'
  );

  expect(preflight.status).toBe(204);
  expect(preflight.headers['access-control-allow-methods']).toContain('PATCH');
  expect(preflight.headers['access-control-allow-headers']).toBe('authorization');
  expect((await api.send('GET', '/device', undefined, origin)).headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'ETag, Retry-After',
  });
});

test('OpenAPI describes every route', async () => {
  const { paths } = await call({ url: api.server.url }, 'GET', '/openapi.json');

  for (const { method, url, access, body, response } of api.server.routes) {
    const operation = paths[url.replace(/:(\w+)/, '{$1}')][method.toLowerCase()];
    expect(operation.summary).toMatch(/\w/);
    expect(operation.security).toHaveLength(access === 'anyone' ? 0 : 1);
    expect('requestBody' in operation).toBe(body !== undefined);
    expect(Object.keys(operation.responses)).toEqual([...Object.keys(response), 'default']);
    expect(operation.responses[204]?.content).toBeUndefined();
  }
  expect(paths['/members'].post.requestBody.content['application/json'].schema.required).toEqual([
    'firstName',
    'id',
  ]);
});
