import { hour } from '@meanwhile/backend/src/adapters/clock';
import { openDatabase, sql } from '@meanwhile/backend/src/db/database';
import { startWorker } from '@meanwhile/backend/src/jobs/worker';
import { jobs } from '@meanwhile/backend/src/server/features';
import { expect, onTestFinished, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const modelConcurrency = 3;
const app = useServer({ settings: { modelConcurrency } });

function addWorker() {
  const db = openDatabase(app.ctx.settings.databaseUrl, 2, app.ctx.log);
  const worker = startWorker({ ...app.ctx, db }, jobs);
  onTestFinished(async () => {
    await worker.stop();
    await db.pool.end();
  });
}

test('three workers on one database share the replies and send each once', async () => {
  const threads = await Promise.all(Array.from({ length: 24 }, () => newThread(app)));
  await Promise.all(threads.map((thread) => thread.ask()));
  addWorker();
  addWorker();

  app.model.hang();
  app.clock.set(app.clock.in(theWait));
  await expect.poll(() => app.model.hanging.size).toBe(3 * modelConcurrency);
  await app.releaseModel();

  for (const thread of threads) expect(await thread.replies()).toHaveLength(1);
  expect(app.model.requests).toHaveLength(threads.length);
});

test('a worker that stalls past its lease does not double the reply', async () => {
  const { ask, replies, entries } = await newThread(app);
  app.model.hang();
  await ask();
  await app.advance(theWait);

  await expect
    .poll(async () => {
      await app.ctx.db.run(sql`UPDATE timers SET leased_until = '-infinity'`);
      return app.model.requests.length;
    })
    .toBeGreaterThan(1);
  await app.releaseModel();

  expect(await replies()).toHaveLength(1);
  expect(await entries()).toHaveLength(1);
});

test('a wait, a half-written reply and a takeover all outlast a restart', async () => {
  const [writing, waiting, takenOver] = [
    await newThread(app),
    await newThread(app),
    await newThread(app),
  ];
  app.model.hang();
  await writing.ask();
  await app.advance(theWait);
  await waiting.ask();
  await takenOver.takeOver();

  await app.restart();
  await app.releaseModel();
  expect(await writing.replies()).toHaveLength(1);
  expect(await waiting.replies()).toEqual([]);

  await app.advance(hour);
  for (const thread of [writing, waiting]) expect(await thread.replies()).toHaveLength(1);
  expect(await takenOver.owner.view(takenOver.chat)).toMatchObject({ takenOver: true });
});
