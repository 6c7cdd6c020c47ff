import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { hour, shifted } from '@meanwhile/backend/src/adapters/clock';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { outputText, usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { spawnServer } from './builtServer';

const app = useServer();

beforeAll(() => void execSync('npm run build', { stdio: 'pipe' }));

/** A model server that keeps each call waiting until it is told to answer. */
async function startModelHost() {
  const calls: ServerResponse[] = [];
  const host = createServer((_, response) => calls.push(response)).listen(0, '127.0.0.1');
  await once(host, 'listening');
  onTestFinished(() => host.close().closeAllConnections());

  const completion = { choices: [{ finish_reason: 'stop', message: { content: outputText({}) } }] };
  return {
    url: `http://127.0.0.1:${(host.address() as AddressInfo).port}/v1`,
    untilCalled: (times: number) => expect.poll(() => calls.length).toBe(times),
    answerAll() {
      for (const call of calls)
        call.setHeader('content-type', 'application/json').end(JSON.stringify(completion));
    },
  };
}

function environment(modelUrl: string) {
  return {
    PORT: new URL(app.url).port,
    PUBLIC_URL: app.url,
    DATABASE_URL: app.ctx.settings.databaseUrl,
    SECRET: app.ctx.settings.secret,
    MEDIA_FOLDER: app.folder,
    MODEL_URL: modelUrl,
    MODEL_NAME: 'small',
    // No mail is sent here.
    SMTP_URL: `smtp://${new URL(modelUrl).host}`,
    MAIL_FROM: 'hello@example.com',
  };
}

test.each([
  ['SIGKILL', null],
  ['SIGTERM', 0],
] as const)('a reply cut off by %s is sent once, by the next server', async (signal, code) => {
  app.clock.set(shifted(new Date(), -theWait));
  const { ask, replies, entries } = await newThread(app);
  await ask();
  const model = await startModelHost();

  await app.restart(async () => {
    const first = spawnServer(app.folder, environment(model.url));
    await model.untilCalled(1);
    expect(await first.kill(signal)).toMatchObject({ code });

    const next = spawnServer(app.folder, environment(model.url));
    await model.untilCalled(2);
    model.answerAll();
    await expect.poll(replies).toHaveLength(1);
    await next.kill('SIGKILL');
  });

  await app.advance(hour);
  expect(await replies()).toMatchObject([{ body: usualReply }]);
  expect(await entries()).toHaveLength(1);
});

test('it reads .env, lets the environment win, and names what is still missing', async () => {
  const folder = await mkdtemp(path.join(app.folder, 'cwd-'));
  await writeFile(path.join(folder, '.env'), 'MODEL_NAME=small\nPORT=eighty\n');

  const { code, output } = await spawnServer(folder, { PORT: '0' }).exit;

  expect(code).toBe(1);
  expect(output).toMatch(/DATABASE_URL is missing.*MODEL_URL is missing/s);
  expect(output).not.toMatch(/MODEL_NAME|PORT/);
});

test('a second server without Redis refuses to start, and the first goes on', async () => {
  const { url } = await startModelHost();
  const { code, output } = await spawnServer(app.folder, { ...environment(url), PORT: '0' }).exit;

  expect(code).toBe(1);
  expect(output).toMatch(/Another server.*REDIS_URL/);
  expect((await fetch(`${app.url}/health`)).status).toBe(200);
});
