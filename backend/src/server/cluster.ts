import { createAdapter } from '@socket.io/redis-adapter';
import pg from 'pg';
import { createClient } from 'redis';
import type { Server } from 'socket.io';
import { connectionOptions } from '../db/connection';
import type { Dependencies } from './context';

type Leave = () => Promise<void>;

const lockNotAvailable = '55P03';

/** Servers with Redis share this lock. One without it can tell no other of an event, so it shares with none. */
async function claimDatabase({ settings, log }: Dependencies): Promise<Leave> {
  // The timeout leaves PostgreSQL a moment to notice that the server before this one has died.
  const client = new pg.Client({ ...connectionOptions(settings.databaseUrl), lock_timeout: 2000 });
  client.on('error', (err) =>
    log.warn({ err }, 'lost the connection that marks this server as running'),
  );
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock${settings.redisUrl ? '_shared' : ''}(0, 0)`);
  } catch (cause) {
    await client.end();
    if (!(cause instanceof pg.DatabaseError) || cause.code !== lockNotAvailable) throw cause;
    throw new Error(
      'Another server is using this database. To run several, set REDIS_URL on each.',
      { cause },
    );
  }
  return () => client.end();
}

async function shareEvents(
  io: Server,
  url: string,
  { log, rateLimiter }: Dependencies,
): Promise<Leave> {
  const publisher = createClient({ url });
  const clients = [publisher, publisher.duplicate()] as const;
  for (const client of clients)
    client.on('error', (err) => log.warn({ err }, 'Redis is unreachable'));
  await Promise.all(clients.map((client) => client.connect()));
  io.adapter(createAdapter(...clients));
  rateLimiter.shareThrough?.(publisher);
  return async () => void (await Promise.all(clients.map((client) => client.close())));
}

/** Takes this process's place among the servers of its database. */
export async function joinCluster(io: Server, dependencies: Dependencies): Promise<Leave> {
  const { redisUrl } = dependencies.settings;
  const releaseDatabase = await claimDatabase(dependencies);
  const leaveRedis = redisUrl ? await shareEvents(io, redisUrl, dependencies) : undefined;
  return async () => {
    await leaveRedis?.();
    await releaseDatabase();
  };
}
