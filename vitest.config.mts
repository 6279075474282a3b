import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const timeouts = {
  testTimeout: 60_000,
  hookTimeout: 90_000,
  expect: { poll: { timeout: 20_000 } },
};

export default defineConfig({
  test: {
    // Each PostgreSQL suite holds about ten of a default server's hundred connections.
    maxWorkers: 4,
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
        test: { ...timeouts, name: 'rules', include: ['{core/src,server/src,src}/**/*.test.ts'] },
      },
      {
        test: {
          ...timeouts,
          name: 'memory',
          include: ['test/api/*.test.ts'],
          provide: { store: 'memory' },
        },
      },
      {
        test: {
          ...timeouts,
          name: 'postgres',
          include: ['test/api/**/*.test.ts'],
          provide: { store: 'postgres' },
        },
      },
    ],
  },
});
