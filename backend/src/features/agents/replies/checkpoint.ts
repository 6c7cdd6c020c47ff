import { minute, second, shifted } from '../../../adapters/clock';
import type { Transaction } from '../../../db/database';
import { stillHolds, type Timer } from '../../../jobs/timers';
import type { Context } from '../../../server/context';
import { referralByPhrase } from '../crisis/referral';
import { venues } from '../venues';
import { findReplyRequest } from './briefing';
import { endWait } from './endWaits';
import { lockAgents } from './locks';
import type { Thread } from './threadState';
import { findWait, type Wait, type WaitKey } from './waitRepository';

/** A wait whose timer this process holds. */
export interface Claim extends Thread, WaitKey {
  timer: Timer;
}

const longestTypingHoldMs = minute;

function heldUntil(wait: Wait, now: Date): Date | undefined {
  // Replies in a thread go out in order, and each knows the one before.
  if (wait.isBehindAnother) return shifted(now, second);
  if (!wait.ownerTypesUntil || venues[wait.trigger].isLive) return undefined;
  const until = Math.min(
    Date.parse(wait.ownerTypesUntil),
    Date.parse(wait.dueAt) + longestTypingHoldMs,
  );
  return until > now.getTime() ? new Date(until) : undefined;
}

function repliesLeft({ trigger, repliesInLastHour }: Wait): number {
  return venues[trigger].hourlyLimit.replies - repliesInLastHour;
}

/** Crisis resources cost no model call, so they pass a reply that is stuck, and may pass the hourly limit. */
async function goesAhead(tx: Transaction, wait: Wait, now: Date): Promise<boolean> {
  if (repliesLeft(wait) + venues[wait.trigger].hourlyLimit.extraInCrisis <= 0) return false;
  if (repliesLeft(wait) > 0 && !wait.isBehindAnother) return false;
  return referralByPhrase(await findReplyRequest(tx, wait, now)) !== undefined;
}

/**
 * Runs a step of a reply, under the locks that a message, a pause or a takeover also takes, and only
 * if every condition still holds. Otherwise it answers with when to look again, or with nothing if
 * the wait is over.
 */
export function checkpoint<Result>(
  ctx: Context,
  claim: Claim,
  step: (tx: Transaction, wait: Wait) => Promise<Result>,
): Promise<Result | Date | void> {
  return ctx.db.transaction(async (tx) => {
    const now = ctx.clock.now();
    const [, , isOurs, wait] = await Promise.all([
      venues[claim.trigger].lock(tx, claim),
      lockAgents(tx, [claim.ownerId], 'act'),
      stillHolds(tx, claim.timer),
      findWait(tx, claim, now),
    ]);
    if (!isOurs || !wait) return;

    if (wait.forbiddenBecause) return endWait(ctx, tx, wait, { silence: wait.forbiddenBecause });
    if (await goesAhead(tx, wait, now)) return step(tx, wait);
    if (repliesLeft(wait) <= 0) {
      return endWait(ctx, tx, wait, { silence: 'hourly_limit', needsYou: true });
    }
    return heldUntil(wait, now) ?? step(tx, wait);
  });
}
