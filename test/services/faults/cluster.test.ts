import { sql } from '@meanwhile/backend/src/db/database';
import { expect, onTestFinished, test } from 'vitest';
import { prepareProduction } from '../../support/production';
import { cutConnections, startSite } from './site';

test('without Redis, cut connections never leave two servers running', async () => {
  const { db, start, close } = await prepareProduction();
  onTestFinished(close);
  const holders = async () =>
    (
      await db.rows<{ pid: number }>(sql`
        SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
        WHERE datname = current_database() AND locktype = 'advisory' AND objid = 0 AND granted`)
    ).map(({ pid }) => pid);
  const first = await start();
  const [cut] = await holders();

  await cutConnections(db);
  await expect.poll(async () => (await holders()).filter((pid) => pid !== cut)).toHaveLength(1);
  await expect(start()).rejects.toThrow(/Another server.*REDIS_URL/);

  first.child.kill('SIGSTOP');
  await cutConnections(db);
  const second = await start();
  expect(await first.kill('SIGCONT')).toMatchObject({
    code: 1,
    output: expect.stringMatching(/Another server.*REDIS_URL/),
  });
  expect((await fetch(`${second.url}/health`)).status).toBe(200);
});

test('a server stops cleanly while Redis is away', async () => {
  const site = await startSite();
  await site.withoutRedis(async () => {
    const { code, output } = await site.servers[0].stop();
    expect(code, output).toBe(0);
  });
});
