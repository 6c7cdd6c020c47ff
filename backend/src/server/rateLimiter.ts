import { Refusal } from '@meanwhile/contract';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

export interface RateLimit {
  name: string;
  times: number;
  seconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`, and refuses it if that is one too many. Settles in the order called. */
  spend(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(): RateLimiter {
  const counters = new Map<string, RateLimiterMemory>();
  return {
    async spend({ name, times, seconds }, key) {
      let counter = counters.get(name);
      if (!counter)
        counters.set(name, (counter = new RateLimiterMemory({ points: times, duration: seconds })));
      try {
        await counter.consume(key);
      } catch (error) {
        throw error instanceof RateLimiterRes ? new Refusal('rate_limited') : error;
      }
    },
  };
}
