import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { second } from '../../adapters/clock';
import { connectionOptions } from '../../db/connection';
import type { Dependencies } from '../context';

const lockNotAvailable = '55P03';
const retryMs = 250;

class DatabaseTaken extends Error {
  constructor(cause: unknown) {
    super('Another server is using this database. To run several, set REDIS_URL on each.', {
      cause,
    });
  }
}

async function takeLock({ settings, log }: Dependencies, holder: string): Promise<pg.Client> {
  const client = new pg.Client({
    ...connectionOptions(settings.databaseUrl),
    application_name: holder,
    // Leaves PostgreSQL a moment to notice that the server before this one has died.
    lock_timeout: 2 * second,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * second,
  });
  client.on('error', (err) =>
    log.warn({ err }, 'lost the connection that marks this server as running'),
  );
  try {
    await client.connect();
    // After a break in the network, PostgreSQL may still keep this server's earlier connection.
    await client.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE application_name = $1 AND pid <> pg_backend_pid()`,
      [holder],
    );
    await client.query(`SELECT pg_advisory_lock${settings.redisUrl ? '_shared' : ''}(0, 0)`);
    return client;
  } catch (cause) {
    await client.end();
    const isTaken = cause instanceof pg.DatabaseError && cause.code === lockNotAvailable;
    throw isTaken ? new DatabaseTaken(cause) : cause;
  }
}

/**
 * Servers with Redis share this lock. One without it can tell no other of an event, so it shares with
 * none. Answers with the function that lets go.
 */
export async function claimDatabase(
  dependencies: Dependencies,
  onRetaken: () => void,
): Promise<() => Promise<void>> {
  const holder = `meanwhile ${randomUUID()}`;
  let client: pg.Client;
  let retaking: Promise<void> | undefined;
  let isReleased = false;

  async function take(): Promise<void> {
    client = await takeLock(dependencies, holder);
    client.once('end', () => (retaking = retake()));
  }

  async function retake(): Promise<void> {
    while (!isReleased) {
      try {
        return await take().then(onRetaken);
      } catch (error) {
        // Left unhandled, it ends the process: two servers would lose each other's events.
        if (error instanceof DatabaseTaken && !isReleased) throw error;
        await pause(retryMs);
      }
    }
  }

  await take();
  return async () => {
    isReleased = true;
    await retaking;
    await client.end();
  };
}
