import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { TestApp, type TestAppOptions } from './testApp';

/**
 * Runs the real server for one test file. Its tests share the database and the clock, and each
 * starts with no timer set and a fresh model. An error in the log fails the test that caused it.
 */
export function useServer(options: TestAppOptions = {}): TestApp {
  const app = new TestApp(options);
  beforeAll(() => app.start());
  afterEach(async () => {
    await app.dropPendingWork();
    expect(app.log.drain(), 'errors in the log').toEqual([]);
  });
  afterAll(() => app.stop());
  return app;
}
