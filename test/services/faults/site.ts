import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { sql, type Queries } from '@meanwhile/backend/src/db/database';
import { onTestFinished } from 'vitest';
import { prepareProduction, type Settings } from '../../support/production';
import { startRedis } from '../support/redis';
import { loopback } from '../support/service';

export type Site = Awaited<ReturnType<typeof startSite>>;

/** A load balancer at its simplest: each connection goes to the first of these ports that takes it. */
async function startBalancer(ports: () => number[]): Promise<string> {
  function pass(phone: Socket, [port, ...others]: number[]): void {
    if (!port) return void phone.destroy();
    const tryNext = () => pass(phone, others);
    const server = connect(port, loopback, () => {
      pipeline(phone, server.off('error', tryNext), phone, () => server.destroy());
    }).once('error', tryNext);
  }
  const balancer = createServer((phone) => {
    phone.on('error', () => phone.destroy());
    pass(phone, ports());
  });
  await once(balancer.listen(0, loopback), 'listening');
  onTestFinished(() => void balancer.close());
  return `http://${loopback}:${(balancer.address() as AddressInfo).port}`;
}

/** Two production servers, with a database, a Redis and a model of their own, for one test. */
export async function startSite(settings: Settings = {}) {
  let redis = await startRedis();
  onTestFinished(() => redis.stop());
  const production = await prepareProduction({
    REDIS_URL: redis.url,
    DATABASE_POOL_SIZE: '5',
    ...settings,
  });
  onTestFinished(production.close);
  const servers = await Promise.all([production.start(), production.start()]);
  const ports = () => servers.map(({ port }) => port);

  return {
    ...production,
    servers,
    /** Each leads to the server of the same index, or to the other while that one is down. */
    urls: await Promise.all([startBalancer(ports), startBalancer(() => ports().reverse())]),
    async withoutRedis(meanwhile: () => Promise<void>) {
      await redis.stop();
      await meanwhile();
      redis = await startRedis(redis.port);
    },
  };
}

/** Ends every other connection to this one database. */
export function cutConnections(db: Queries): Promise<void> {
  return db.run(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
}
