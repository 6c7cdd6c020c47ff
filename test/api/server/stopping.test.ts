import { once } from 'node:events';
import { connect } from 'node:net';
import { sql } from '@meanwhile/backend/src/db/database';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { prepareProduction, type Production, type Settings } from '../../support/production';
import { threadBetween } from '../../support/thread';

let production: Production;

beforeAll(async () => (production = await prepareProduction()).close);

async function start(settings?: Settings) {
  const server = await production.start(settings);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

function statusAt(url: string) {
  return fetch(url).then(
    ({ status }) => status,
    () => 'closed',
  );
}

test('a draining server is alive but not ready, and still serves', async () => {
  const server = await start({ DRAIN_MS: '60000' });
  expect(await statusAt(`${server.url}/health`)).toBe(200);

  void server.stop();

  await expect.poll(() => statusAt(`${server.url}/health`)).toBe(503);
  expect(await statusAt(`${server.url}/health/live`)).toBe(200);
  const maya = await production.accounts.person(server.url);
  expect(await maya.call('getMe')).toMatchObject({ id: maya.id });
});

test('a stopping server answers the requests and messages that it has taken', async () => {
  const { accounts, db } = production;
  const server = await start({ METRICS_PORT: '0' });
  const { owner, visitor, ask } = await threadBetween(
    await accounts.owner(server.url),
    await accounts.person(server.url),
  );
  const disconnected = new Promise((resolve) => visitor.socket.once('disconnect', resolve));
  const bodies = ['One', 'Two', 'Three'];

  const taken = await db.transaction(async (tx) => {
    await tx.run(sql`LOCK messages, follows IN EXCLUSIVE MODE`);
    const sends = Promise.all(bodies.map((body) => ask(body)));
    const follow = owner.fetch(`/users/${visitor.id}/follow`, { method: 'PUT' });
    await visitor.events('message:new');
    const heldUp = sql`SELECT count(*) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => db.one(heldUp)).toEqual({ count: 2 });

    void server.stop();
    await expect.poll(() => statusAt(`${server.url}/health`)).toBe('closed');
    return { sends, follow };
  });

  expect((await taken.sends).map(({ body }) => body)).toEqual(bodies);
  expect((await taken.follow).ok).toBe(true);
  // After this reason, a client reconnects by itself.
  expect(await disconnected).toBe('transport close');
  const { code, output } = await server.exit;
  expect(code).toBe(0);
  expect(output).toContain('"msg":"stopped"');
  expect(output).not.toMatch(/"level":[456]0/);
});

test('a connection that has gone silent does not keep a server from stopping', async () => {
  const server = await start();
  const silent = connect({ host: '127.0.0.1', port: server.port, allowHalfOpen: true });
  onTestFinished(() => void silent.destroy());
  await once(silent, 'connect');
  await statusAt(`${server.url}/health`);

  expect(await server.stop()).toMatchObject({ code: 0 });
});
