import { rename } from 'node:fs/promises';
import { sql } from '@meanwhile/backend/src/db/database';
import { saveStatus } from '@meanwhile/backend/src/features/accounts/standingRepository';
import { expect, test } from 'vitest';
import { upload } from '../../api/uploads/steps';
import { Caller } from '../../support/caller';
import { audit, unsentBy } from './audit';
import { startLoad, type Load } from './load';
import { cutConnections, startSite, type Site } from './site';

/** Returns once the model holds a free reply and a paid one for each visitor. */
async function hangModel({ model }: Site, { visits }: Load) {
  model.hang();
  await expect.poll(() => model.waiting).toBe(2 * visits.length);
}

test('a server is killed while replies are being written', async () => {
  // Neither server has room for all four replies, so the one that dies holds some.
  const site = await startSite({ MODEL_CONCURRENCY: '3' });
  const load = await startLoad(site);

  await hangModel(site, load);
  await site.servers[0].kill('SIGKILL');
  site.model.release();
  await load.cycles(2);

  await audit(site, load);
});

test('connections to PostgreSQL are cut, again and again', async () => {
  const site = await startSite();
  const load = await startLoad(site);
  const blocked = sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event = 'relation'`;

  for (const table of [sql`messages`, sql`ledger`, sql`agent_actions`]) {
    // The lock makes sure that the cut falls in the middle of a write.
    await site.db.transaction(async (tx) => {
      await tx.run(sql`LOCK ${table} IN SHARE MODE`);
      await expect.poll(() => site.db.rows(blocked)).not.toEqual([]);
      await cutConnections(tx);
    });
    await load.cycles(1);
  }

  await audit(site, load);
});

test('Redis goes and comes back', async () => {
  const site = await startSite();
  const load = await startLoad(site);
  const [near, far] = site.urls;
  const [leavesNear, leavesFar, banned, stays] = await Promise.all(
    Array.from({ length: 4 }, () => site.accounts.person(near)),
  );

  await site.withoutRedis(async () => {
    await leavesNear.call('signOut');
    await new Caller(far, leavesFar.accessToken).call('signOut');
    await saveStatus(site.db, banned.id, 'banned', 'Spam');
    for (const { socket } of [leavesNear, leavesFar, banned]) {
      await expect.poll(() => socket.connected).toBe(false);
    }
    // Long enough for the servers to give each other up, and then for more events to be lost.
    await expect.poll(() => stays.events('events:missed'), { interval: 200 }).not.toEqual([]);
    await load.cycles(8);
    // No later message shows the phones that they have a gap.
    load.stop();
  });

  await audit(site, load);
  expect(stays.socket.connected).toBe(true);
});

test('the model hangs', async () => {
  const site = await startSite({ MODEL_TIMEOUT_MS: '2000' });
  const load = await startLoad(site);

  site.model.hang();
  for (const { visitor } of load.visits) {
    await expect
      .poll(() => unsentBy(visitor).map(({ refusal }) => refusal?.code))
      .toContain('model_unavailable');
  }
  const failing = sql`SELECT id FROM agent_waits WHERE failing_since IS NOT NULL`;
  await expect.poll(() => site.db.rows(failing)).toHaveLength(load.visits.length);
  site.model.release();

  await audit(site, load);
});

test('storage refuses writes', async () => {
  const site = await startSite();
  const load = await startLoad(site);
  const folder = site.settings.MEDIA_FOLDER;

  await rename(folder, `${folder}-unmounted`);
  await expect(upload(load.visits[0].visitor.person, 'Mugs', 'a.txt')).rejects.toMatchObject({
    status: 502,
    code: 'storage_unavailable',
  });
  await load.cycles(3);
  await rename(`${folder}-unmounted`, folder);

  await audit(site, load);
});

test('the servers are restarted one after the other', async () => {
  const site = await startSite();
  site.model.delayMs = 400;
  const load = await startLoad(site);

  for (const [index, server] of site.servers.entries()) {
    const { code, output } = await server.stop();
    expect(code, output).toBe(0);
    site.servers[index] = await site.start();
    await load.cycles(2);
  }
  site.model.delayMs = 0;

  await audit(site, load);
});
