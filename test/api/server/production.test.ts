import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hour, shifted } from '@meanwhile/backend/src/adapters/clock';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  buildServer,
  openAccounts,
  requiredSettings,
  spawnServer,
  startModelServer,
  startServerProcess,
  type Build,
  type ModelServer,
  type Settings,
} from '../../support/production';
import { createTestDatabase } from '../../support/database';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();
let build: Build;
let model: ModelServer;

beforeAll(async () => (build = await buildServer()).remove);
beforeEach(async () => (model = await startModelServer()).stop);

async function start(settings: Settings = {}) {
  const required = requiredSettings(build, app.ctx.settings.databaseUrl, model.url);
  const server = await startServerProcess(build, { ...required, ...settings });
  onTestFinished(async () => void (await server.kill()));
  return server;
}

test.each([
  ['SIGKILL', null],
  ['SIGTERM', 0],
] as const)('a reply cut off by %s is sent once, by the next server', async (signal, code) => {
  app.clock.set(shifted(new Date(), -theWait));
  const { ask, replies, entries } = await newThread(app);
  await ask();
  const PORT = new URL(app.url).port;
  model.hang();

  await app.restart(async () => {
    const first = await start({ PORT });
    await expect.poll(() => model.calls).toBe(1);
    expect(await first.kill(signal)).toMatchObject({ code });

    const next = await start({ PORT });
    await expect.poll(() => model.calls).toBe(2);
    model.release();
    await expect.poll(replies).toHaveLength(1);
    await next.kill();
  });

  await app.advance(hour);
  expect(await replies()).toMatchObject([{ body: usualReply }]);
  expect(await entries()).toHaveLength(1);
});

test('it migrates an empty database, and serves from it', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const server = await start({ DATABASE_URL: database.url });
  const accounts = openAccounts(database.url);
  onTestFinished(accounts.close);

  const owner = await accounts.owner(server.url);

  expect(await owner.call('getMyAgent')).toMatchObject({ state: 'active' });
});

test('it reads .env, lets the environment win, and names what is still missing', async () => {
  const cwd = await mkdtemp(path.join(app.folder, 'cwd-'));
  await writeFile(path.join(cwd, '.env'), 'MODEL_NAME=small\nPORT=eighty\n');

  const { code, output } = await spawnServer(build, { PORT: '0' }, { cwd }).exit;

  expect(code).toBe(1);
  expect(output).toMatch(/DATABASE_URL is missing.*MODEL_URL is missing/s);
  expect(output).not.toMatch(/MODEL_NAME|PORT/);
});

test('a second server without Redis refuses to start, and the first goes on', async () => {
  const settings = requiredSettings(build, app.ctx.settings.databaseUrl, model.url);
  const { code, output } = await spawnServer(build, settings).exit;

  expect(code).toBe(1);
  expect(output).toMatch(/Another server.*REDIS_URL/);
  expect((await fetch(`${app.url}/health`)).status).toBe(200);
});
