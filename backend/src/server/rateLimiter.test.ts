import { allowances } from '@meanwhile/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { minute } from '../adapters/clock';
import { createRateLimiter } from './rateLimiter';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([1, 3])(
  'with the factor %i, an allowance is that much larger, and renews',
  async (factor) => {
    const { times, minutes } = allowances.calls;
    const { spend } = createRateLimiter(factor);
    for (let use = 0; use < times * factor; use++) await spend('calls', 'maya');
    await expect(spend('calls', 'maya')).rejects.toMatchObject({ retryAfterSec: minutes * 60 });
    vi.advanceTimersByTime(minutes * minute);
    await expect(spend('calls', 'maya')).resolves.toBeUndefined();
  },
);

test('a Redis that hangs holds up no message, and other requests only briefly', async () => {
  const redis = { isReady: true, eval: vi.fn(() => new Promise(() => undefined)) };
  const limiter = createRateLimiter();
  limiter.shareThrough(redis);
  for (let use = 0; use < 100; use++) await limiter.spend('messages', 'maya');
  expect(redis.eval).not.toHaveBeenCalled();

  const call = limiter.spend('calls', 'maya');
  await vi.advanceTimersByTimeAsync(1000);
  await expect(call).resolves.toBeUndefined();
  expect(redis.eval).toHaveBeenCalledTimes(2);
});
