import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each server test file opens up to 14 connections; PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{domain,mobile}/src/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/{src,test}/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
          globalSetup: 'server/test/createTemplateDatabase.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
    ],
  },
});
