import { randomBytes } from 'node:crypto';
import { readEnvironment } from '@meanwhile/backend/src/config/environment';
import { connectionOptions } from '@meanwhile/backend/src/db/connection';
import pg from 'pg';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

const serverUrl = readEnvironment().DATABASE_URL || 'postgres://localhost:5432';

/** Keeps the server and the login of DATABASE_URL, and never opens the database that it names. */
function urlOf(database: string): string {
  const url = new URL(serverUrl);
  url.pathname = database;
  return url.href;
}

async function administer(...statements: string[]): Promise<void> {
  const client = new pg.Client(connectionOptions(urlOf('postgres')));
  try {
    await client.connect();
    for (const statement of statements) await client.query(statement);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `The tests could not use PostgreSQL at ${new URL(serverUrl).host}: ${message || code}.\n` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432 to a role that may create databases.',
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** A throwaway database: empty, or a copy of the one at `templateUrl`. */
export async function createTestDatabase(templateUrl = urlOf('template0')): Promise<TestDatabase> {
  const name = `meanwhile_test_${randomBytes(8).toString('hex')}`;
  await administer(`CREATE DATABASE ${name} TEMPLATE ${new URL(templateUrl).pathname.slice(1)}`);
  // WITH (FORCE) would fail for an ordinary role whenever autovacuum happens to be at work.
  const disconnect = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = '${name}' AND usename = current_user`;
  return {
    url: urlOf(name),
    drop: () => administer(disconnect, `DROP DATABASE IF EXISTS ${name}`),
  };
}
