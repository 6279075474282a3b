import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { useApi } from './support/api';

const webRoot = mkdtempSync(join(tmpdir(), 'quorate-web-'));
const FILES = {
  'index.html': '<title>Quorate</title>',
  'sw.js': 'worker',
  'assets/font-1a2b.ttf': 'font',
  '_expo/app-1a2b.js': 'script',
  '_expo/app-1a2b.js.br': brotliCompressSync('script'),
};
for (const [name, content] of Object.entries(FILES)) {
  mkdirSync(dirname(join(webRoot, name)), { recursive: true });
  writeFileSync(join(webRoot, name), content);
}
afterAll(() => rmSync(webRoot, { recursive: true }));

const api = useApi({
  webRoot,
  env: {
    EXPO_PUBLIC_SENTRY_DSN: 'https://key@crashes.example/7',
    IOS_APP_ID: 'TEAM.example.quorate',
    ANDROID_PACKAGE: 'example.quorate',
    ANDROID_CERT_SHA256: 'aa:bb, CC:DD',
  },
});
const get = (path: string) =>
  fetch(api.server.url + path, { headers: { 'accept-encoding': 'br' } });

test.each(['/', '/join', '/join/K7MP4XRD?utm_source=chat', '/app/meetings/1'])(
  '%s is the app, under a strict policy',
  async (path) => {
    const page = await get(path);
    const policy = page.headers.get('content-security-policy').split(';');

    expect(await page.text()).toBe(FILES['index.html']);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(page.headers.get('referrer-policy')).toBe('no-referrer');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(policy).toContain("connect-src 'self' https://crashes.example");
    expect(policy).not.toContain('upgrade-insecure-requests');
  }
);

test('hashed files are kept for good, and others are checked each time', async () => {
  const script = await get('/_expo/app-1a2b.js');

  expect([script.headers.get('content-encoding'), await script.text()]).toEqual(['br', 'script']);
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await get('/assets/font-1a2b.ttf')).headers.get('cache-control')).toContain('immutable');
  expect((await get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test('a missing script is not answered with the page, or remembered as missing', async () => {
  const { status, headers } = await get('/_expo/gone.js');
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});

test("app links name the operator's apps", async () => {
  const apple = await (await get('/.well-known/apple-app-site-association')).json();
  const [android] = await (await get('/.well-known/assetlinks.json')).json();

  expect(apple.applinks.details).toEqual([
    { appIDs: ['TEAM.example.quorate'], components: [{ '/': '/join/*' }] },
  ]);
  expect(android.target).toMatchObject({
    package_name: 'example.quorate',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});
