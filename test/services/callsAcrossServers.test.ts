import { minute } from '@meanwhile/backend/src/adapters/clock';
import { startServer } from '@meanwhile/backend/src/server/startServer';
import { callTimings } from '@meanwhile/contract';
import { afterAll, expect, it } from 'vitest';
import { endings, ringingCall, secondPhone } from '../api/calls/steps';
import { useServer } from '../support/server';
import { startRedis } from './support/redis';

const redis = await startRedis();
afterAll(() => redis.stop());
const app = useServer({ settings: { redisUrl: redis.url } });

it('holds a call between two servers, and ends it when one of them is gone', async () => {
  const { caller, callee, about } = await ringingCall(app);
  const second = await startServer(app.ctx);
  try {
    const farPhone = await secondPhone(app, callee, second.url);
    await farPhone.emit('call:accept', about);
    await app.advance(minute);
    await caller.emit('call:signal', { ...about, signal: { type: 'rejoined' } });
    await expect.poll(() => farPhone.events('call:signal')).toHaveLength(1);
  } finally {
    await second.stop();
  }

  await app.advance(callTimings.graceMs);
  expect(await endings(caller)).toEqual(['ended']);
});
