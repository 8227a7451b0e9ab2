import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker can run two server processes, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    projects: [
      { test: { name: 'packages', include: ['packages/*/test/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/globalSetup.ts',
          // A zone far from every venue's exposes any code that depends on the process time zone.
          env: { TZ: 'Pacific/Auckland' },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
