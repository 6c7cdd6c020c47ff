import { day, hour, shifted } from '../../adapters/clock';
import type { Transaction } from '../../db/database';
import { setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { eraseIdentity, eraseProfile, getDeletion } from '../accounts/erasure';
import { eraseAgent } from '../agents/erasure';
import { purgeModeration } from '../moderation/purge';
import { hasPendingPayout } from '../wallet/payouts';
import { erasures } from './erasures';

/** Lets requests and jobs that were under way end, so that none writes behind the purge. */
const startsAfterMs = hour;
/** Leaves two of the promised 30 days for the work itself, and for an outage. */
const waitsForPayoutMs = 28 * day;
const looksAtPayoutEveryMs = hour;

async function eraseContent(ctx: Context, userId: string, signal: AbortSignal): Promise<void> {
  await eraseProfile(ctx.db, userId);
  await ctx.db.transaction((tx) => purgeModeration(ctx, tx, userId));
  for (const step of erasures) {
    while (await step(ctx, userId)) signal.throwIfAborted();
  }
  await eraseAgent(ctx.db, userId);
}

/** It keeps no place: what is still there is what is left to do. */
export const purgeJob: Job = {
  kind: 'account_purge',
  concurrency: () => 2,

  async run(ctx, { subjectId: userId }, signal) {
    const [{ askedAt }, isOwed] = await Promise.all([
      getDeletion(ctx.db, userId),
      hasPendingPayout(ctx, userId),
    ]);
    const mayWait = isOwed && ctx.clock.now() < shifted(askedAt, waitsForPayoutMs);
    if (!mayWait) await eraseContent(ctx, userId, signal);
    return isOwed ? shifted(ctx.clock.now(), looksAtPayoutEveryMs) : eraseIdentity(ctx.db, userId);
  },
};

export function schedulePurge(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  return setTimer(tx, purgeJob.kind, userId, shifted(ctx.clock.now(), startsAfterMs));
}
