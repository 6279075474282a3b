import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import { createTestDatabase } from '../server/database';
import { type Release, startRelease } from '../server/release';

export { seedCouncil } from '../server/client';
export { expectAccessible } from './support/accessibility';
export { signIn } from './support/signIn';
export { expect };

interface Fixtures {
  /** Another device. It has the test's options, such as its time zone, unless given others. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors, breaches of the content policy and calls to other hosts. Any fails the test. */
  faults: string[];
}

function watch(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (failure) => faults.push(String(failure.error().stack)));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      faults.push(`Called ${request.url()}`);
  });
}

export const test = base.extend<Fixtures, { server: Release }>({
  server: [
    async ({ browserName: _ }, provide) => {
      const database = await createTestDatabase();
      const server = await startRelease({ databaseUrl: database.url });
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  faults: async ({ browserName: _ }, provide) => {
    const faults: string[] = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },
  context: async ({ context, faults }, provide) => {
    watch(context, faults);
    await provide(context);
  },
  newDevice: async ({ browser, faults }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
