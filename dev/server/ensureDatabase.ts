import { connectionOptions } from '@meanwhile/backend/src/db/connection';
import pg from 'pg';
import { databaseFix } from './databaseFix';

const noSuchDatabase = ['3D000'];
const createdMeanwhile = ['42P04', '23505'];

function hasCode(error: unknown, codes: string[]): boolean {
  return error instanceof pg.DatabaseError && codes.includes(error.code ?? '');
}

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client(connectionOptions(url));
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createIfMissing(url: string, name: string): Promise<void> {
  try {
    await runOnce(url, 'SELECT 1');
  } catch (error) {
    if (!hasCode(error, noSuchDatabase)) throw error;
    const maintenance = Object.assign(new URL(url), { pathname: '/postgres' });
    await runOnce(maintenance.href, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates the database if it is missing. Failing that, it says how to put PostgreSQL right. */
export async function ensureDatabase(url: string): Promise<void> {
  const { host, port, user = '', database = '' } = new pg.Client(connectionOptions(url));
  await createIfMissing(url, database).catch((cause: Error) => {
    if (hasCode(cause, createdMeanwhile)) return;
    const fix = databaseFix(cause, { host, port, user, database });
    throw fix ? new Error(fix, { cause }) : cause;
  });
}
