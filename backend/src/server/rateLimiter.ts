import { allowances, Refusal, type Allowance, type AllowanceName } from '@meanwhile/contract';
import { RateLimiterMemory, RateLimiterRedis, type RateLimiterRes } from 'rate-limiter-flexible';
import { second } from '../adapters/clock';

export interface RateLimiter {
  /**
   * Counts one use by `key`, and refuses it if that is one too many. Uses of batched allowances
   * wait for nothing, and settle in the order called.
   */
  spend(name: AllowanceName, key: string): Promise<void>;
  /** From now on, counts together with the other servers of this Redis client. */
  shareThrough?(redis: object): void;
}

const batchMs = 250;
const redisPatienceMs = 500;

/** One allowance. Memory always counts, so the limit holds on each server while Redis is away. */
class Counter {
  private readonly own: RateLimiterMemory;
  private shared?: RateLimiterRedis;
  private readonly unshared = new Map<string, number>();

  constructor(
    private readonly name: string,
    private readonly allowance: Allowance,
  ) {
    this.own = new RateLimiterMemory({ points: allowance.times, duration: allowance.minutes * 60 });
  }

  shareThrough(storeClient: object): void {
    this.shared = new RateLimiterRedis({
      storeClient,
      useRedisPackage: true,
      rejectIfRedisNotReady: true,
      keyPrefix: `allowance:${this.name}`,
      points: this.own.points,
      duration: this.own.duration,
    });
  }

  async spend(key: string): Promise<void> {
    this.refuseExcess(await this.own.penalty(key));
    if (!this.shared) return;
    if (this.allowance.isBatched) this.shareSoon(key);
    else this.refuseExcess(await this.share(key, 1));
  }

  private refuseExcess(count: RateLimiterRes | undefined): void {
    if (!count || count.consumedPoints <= this.allowance.times) return;
    throw new Refusal('rate_limited', { retryAfterSec: secondsLeft(count) });
  }

  /** The count of all servers, or undefined if Redis does not give it in time. */
  private share(key: string, uses: number): Promise<RateLimiterRes | undefined> {
    return new Promise((resolve) => {
      const giveUp = (): void => resolve(undefined);
      const timer = setTimeout(giveUp, redisPatienceMs);
      void this.shared
        ?.penalty(key, uses)
        .then(resolve, giveUp)
        .finally(() => clearTimeout(timer));
    });
  }

  private shareSoon(key: string): void {
    if (this.unshared.size === 0) setTimeout(() => this.shareBatch(), batchMs);
    this.unshared.set(key, (this.unshared.get(key) ?? 0) + 1);
  }

  private shareBatch(): void {
    for (const [key, uses] of this.unshared) {
      void this.share(key, uses).then(async (count) => {
        if (count && count.remainingPoints === 0) await this.own.block(key, secondsLeft(count));
      });
    }
    this.unshared.clear();
  }
}

function secondsLeft({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / second));
}

/** Enforces the contract's allowances, each multiplied by `factor`. */
export function createRateLimiter(factor = 1): Required<RateLimiter> {
  const counters = Object.fromEntries(
    Object.entries(allowances).map(([name, allowance]) => [
      name,
      new Counter(name, { ...allowance, times: allowance.times * factor }),
    ]),
  ) as Record<AllowanceName, Counter>;
  return {
    spend: (name, key) => counters[name].spend(key),
    shareThrough(redis) {
      for (const counter of Object.values(counters)) counter.shareThrough(redis);
    },
  };
}
