import { defaultExclude, defineConfig } from 'vitest/config';

/** These replace modules, so each needs a process of its own. The others share one. */
const withMocks = ['mobile/src/device/native/**/*.test.{ts,tsx}'];

export default defineConfig({
  test: {
    // Each worker runs a server with its own connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{contract,backend,mobile,dev,bench,test/client}/**/*.test.{ts,tsx}'],
          exclude: [...defaultExclude, ...withMocks],
          isolate: false,
          testTimeout: 30_000,
        },
      },
      { test: { name: 'native', include: withMocks, testTimeout: 30_000 } },
      {
        test: {
          name: 'api',
          include: ['test/api/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          // Each file has its own server and database, so a worker loads the modules only once.
          isolate: false,
          testTimeout: 60_000,
          execArgv: ['--max-semi-space-size=64'],
          hookTimeout: 60_000,
          expect: { poll: { timeout: 20_000, interval: 10 } },
        },
      },
    ],
  },
});
