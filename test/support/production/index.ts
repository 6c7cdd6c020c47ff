import { createLogger } from '@meanwhile/backend/src/config/logger';
import { migrate } from '@meanwhile/backend/src/db/migrate';
import { createTestDatabase } from '../database';
import { openAccounts } from './accounts';
import { buildServer } from './build';
import { startModelServer } from './modelServer';
import {
  requiredSettings,
  startServerProcess,
  type ProcessOptions,
  type ServerProcess,
  type Settings,
} from './serverProcess';

export * from './accounts';
export * from './build';
export * from './modelServer';
export * from './serverProcess';

export type Production = Awaited<ReturnType<typeof prepareProduction>>;

/**
 * A build, a migrated throwaway database and a model server. `start` runs one more production
 * server on them, with `shared` and then its own settings, and `close` ends and removes it all.
 */
export async function prepareProduction(shared: Settings = {}) {
  const build = await buildServer();
  const database = await createTestDatabase();
  await migrate(database.url, createLogger('silent'));
  const model = await startModelServer();
  const accounts = openAccounts(database.url);
  const settings = { ...requiredSettings(build, database.url, model.url), ...shared };
  const servers: ServerProcess[] = [];

  async function start(own: Settings = {}, options?: ProcessOptions): Promise<ServerProcess> {
    const server = await startServerProcess(build, { ...settings, ...own }, options);
    servers.push(server);
    return server;
  }

  async function close(): Promise<void> {
    await Promise.all([accounts.close(), ...servers.map((server) => server.kill())]);
    await Promise.all([model.stop(), database.drop(), build.remove()]);
  }
  return { build, database, db: accounts.db, model, accounts, settings, start, close };
}
