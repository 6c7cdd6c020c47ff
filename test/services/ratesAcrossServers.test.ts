import { createRateLimiter } from '@meanwhile/backend/src/server/rateLimiter';
import { startServer, type RunningServer } from '@meanwhile/backend/src/server/startServer';
import { allowances } from '@meanwhile/contract';
import { createClient } from 'redis';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { secondPhone } from '../api/calls/steps';
import { useServer } from '../support/server';
import { newThread } from '../support/thread';
import { startRedis } from './support/redis';

const redis = await startRedis();
afterAll(() => redis.stop());
const app = useServer({ rateLimits: true, settings: { redisUrl: redis.url, trustedProxies: 1 } });
let second: RunningServer;
beforeAll(async () => {
  second = await startServer({ ...app.ctx, rateLimiter: createRateLimiter() });
});
afterAll(() => second.stop());

let networks = 0;

/** How many of six requests to each server in turn, from a new network, are granted. */
async function codesGranted(address: string) {
  networks++;
  let granted = 0;
  for (let turn = 0; turn < 12; turn++) {
    const { ok } = await fetch(`${turn % 2 ? app.url : second.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `2001:db8:${networks}::1` },
      body: JSON.stringify({ address }),
    });
    if (ok) granted++;
  }
  return granted;
}

it('counts messages sent through one server against the other', async () => {
  const { ask, visitor, chat } = await newThread(app);
  const farPhone = await secondPhone(app, visitor, second.url);
  await Promise.all(Array.from({ length: allowances.messages.times }, () => ask()));

  // Too few tries for the second server to reach the limit by itself.
  const sendFar = () => farPhone.send(chat, 'One more').catch(({ code }) => code);
  await expect.poll(sendFar, { interval: 100 }).toBe('rate_limited');
});

it('shares an allowance, keeps it on each server while Redis is away, then shares it again', async () => {
  const { times } = allowances.addressCodes;
  expect(await codesGranted('before@example.com')).toBe(times);

  const operator = await createClient({ url: redis.url }).connect();
  try {
    expect(String(await operator.keys('*'))).not.toContain('example.com');
    await operator.configSet('maxclients', '1');
    await operator.sendCommand(['CLIENT', 'KILL', 'TYPE', 'normal']);
    expect(await codesGranted('during@example.com')).toBe(2 * times);
  } finally {
    await operator.configSet('maxclients', '100');
    await operator.close();
  }

  let round = 0;
  await expect.poll(() => codesGranted(`after${round++}@example.com`)).toBe(times);
});
