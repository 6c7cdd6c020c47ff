import { createRequire } from 'node:module';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { connectionOptions } from './connection';

// Found through the package, so that the sources and the built server agree on the place.
const packageFile = createRequire(import.meta.url).resolve('@meanwhile/backend/package.json');

export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  await runner({
    databaseUrl: connectionOptions(databaseUrl),
    dir: path.join(packageFile, '../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    log: (line) => log.debug(line),
  });
}
