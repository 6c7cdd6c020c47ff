import { minute, second, shifted } from '../../../adapters/clock';
import type { Transaction } from '../../../db/database';
import { stillHolds, type Timer } from '../../../jobs/timers';
import type { Context } from '../../../server/context';
import { lockConversations } from '../../messages/conversations';
import { referralByPhrase } from '../crisis/referral';
import { findReplyRequest } from './briefing';
import { endWait } from './endWaits';
import { lockAgents } from './locks';
import { findThreadOfWait, findWait, type Wait } from './waitRepository';

const repliesPerHour = 30;
const longestTypingHoldMs = minute;

function heldUntil(wait: Wait, now: Date): Date | undefined {
  // Replies in a thread go out in order, and each knows the one before.
  if (wait.isBehindAnother) return shifted(now, second);
  if (!wait.ownerTypesUntil) return undefined;
  const until = Math.min(
    Date.parse(wait.ownerTypesUntil),
    Date.parse(wait.dueAt) + longestTypingHoldMs,
  );
  return until > now.getTime() ? new Date(until) : undefined;
}

/** Crisis resources cost no model call, so they pass a reply that is stuck, and the hourly limit once. */
async function goesAhead(tx: Transaction, wait: Wait, now: Date): Promise<boolean> {
  if (wait.repliesInLastHour > repliesPerHour) return false;
  if (wait.repliesInLastHour < repliesPerHour && !wait.isBehindAnother) return false;
  return referralByPhrase(await findReplyRequest(tx, wait, now)) !== undefined;
}

/**
 * Runs a step of a reply, under the locks that a message, a pause or a takeover also takes, and only
 * if every condition still holds. Otherwise it answers with when to look again, or with nothing if
 * the wait is over.
 */
export function checkpoint<Result>(
  ctx: Context,
  timer: Timer,
  step: (tx: Transaction, wait: Wait) => Promise<Result>,
): Promise<Result | Date | void> {
  return ctx.db.transaction(async (tx) => {
    const thread = await findThreadOfWait(tx, timer.subjectId);
    if (!thread) return;
    const now = ctx.clock.now();
    const [, , isOurs, wait] = await Promise.all([
      lockConversations(tx, [thread.threadId]),
      lockAgents(tx, [thread.ownerId], 'act'),
      stillHolds(tx, timer),
      findWait(tx, timer.subjectId, now),
    ]);
    if (!isOurs || !wait) return;

    if (wait.forbiddenBecause) return endWait(ctx, tx, wait.id, { silence: wait.forbiddenBecause });
    if (await goesAhead(tx, wait, now)) return step(tx, wait);
    if (wait.repliesInLastHour >= repliesPerHour) {
      return endWait(ctx, tx, wait.id, { silence: 'hourly_limit', needsYou: true });
    }
    return heldUntil(wait, now) ?? step(tx, wait);
  });
}
