import { expect, test } from 'vitest';

import { readDatabaseSettings, readSettings } from './settings';

test('with nothing set, the server stays on this machine and trusts no proxy', () => {
  expect(readSettings({ PORT: '8080', PUBLIC_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://localhost:8080',
    trustedProxies: [],
    projectsPerHour: 60,
    requestsPerMinute: 3000,
  });
});

test('the public address loses its final slash', () => {
  expect(readSettings({ PUBLIC_URL: 'https://Plan.example/' }).publicUrl).toBe(
    'https://plan.example'
  );
});

test.each([
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['PUBLIC_URL', 'plan.example'],
  ['PUBLIC_URL', 'https://town.example/plan'],
  ['PROJECTS_PER_HOUR', 'many'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['LOG_LEVEL', 'verbose'],
  ['ANDROID_PACKAGE', 'example.quorate'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test('the database must be named', () => {
  expect(() => readDatabaseSettings({})).toThrow('DATABASE_URL');
});
