import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { send } from '../../server/client';
import { useApi } from '../support/api';
import { ROUTES } from '../support/routeRequests';

const webRoot = mkdtempSync(join(tmpdir(), 'quorate-web-'));
writeFileSync(join(webRoot, 'index.html'), '<title>Quorate</title>');
afterAll(() => rmSync(webRoot, { recursive: true }));

const api = useApi({ webRoot, env: { PUBLIC_URL: 'https://plan.example' } });

const SECURITY_HEADERS = {
  'content-security-policy': [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "connect-src 'self'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
    'upgrade-insecure-requests',
  ].join(';'),
  'referrer-policy': 'no-referrer',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

test.each(['/', '/index.html', '/join/K7MP4XRD', '/app/agenda', '/openapi.json', '/unknown'])(
  '%s has the security headers',
  async (path) => {
    expect((await send(api.server, 'GET', path)).headers).toMatchObject(SECURITY_HEADERS);
  }
);

test.each(ROUTES)('$method $url has the security headers and no-store', async ({ method, url }) => {
  const { headers } = await api.send(method, url);

  expect(headers).toMatchObject({ ...SECURITY_HEADERS, 'cache-control': 'no-store' });
});

test.each([
  ['a NUL byte', '/%00', {}],
  ['an empty segment', '//', {}],
  ['a parent segment', '/%2e%2e/missing', {}],
  ['an overlong name', `/${'a'.repeat(300)}`, {}],
  ['a file used as a directory', '/index.html/extra', {}],
  ['an unsatisfiable range', '/', { range: 'bytes=900-' }],
  ['a failed precondition', '/', { 'if-match': '"other"' }],
])('a file request with %s gets a client error', async (_name, path, headers) => {
  const { error } = await api.send('GET', path, undefined, headers);

  expect(error?.code).toBeOneOf(['invalid', 'not_found']);
});
