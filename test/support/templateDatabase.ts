import { createLogger } from '@meanwhile/backend/src/config/logger';
import { migrate } from '@meanwhile/backend/src/db/migrate';
import type { TestProject } from 'vitest/node';
import { createTestDatabase } from './database';

declare module 'vitest' {
  interface ProvidedContext {
    templateUrl: string;
  }
}

/** Migrates one database for the whole run. Each test file takes a copy. */
export default async function setUp(project: TestProject) {
  const template = await createTestDatabase();
  try {
    await migrate(template.url, createLogger('silent'));
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateUrl', template.url);
  return template.drop;
}
