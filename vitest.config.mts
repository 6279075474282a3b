import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['{core,server}/src/**/*.test.ts'], testTimeout: 60_000 } },
    ],
  },
});
