import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/model/*.test.ts'],
    globalSetup: 'test/support/templateDatabase.ts',
    testTimeout: 600_000,
    hookTimeout: 60_000,
  },
});
