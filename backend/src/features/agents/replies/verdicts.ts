import { isDeepStrictEqual } from 'node:util';
import { minute, second, shifted } from '../../../adapters/clock';
import { referralByPhrase } from '../crisis/referral';
import { venues } from '../venues';
import type { Draft, ReplyRequest } from '../writing/types';
import type { Ending } from './endWaits';
import type { Progress, Wait } from './waitRepository';

/** What becomes of a wait at a checkpoint. It is empty if the wait is no longer this process's. */
export interface Verdict {
  ending?: Ending;
  progress?: Progress;
  toAnswer?: ReplyRequest;
  againAt?: Date;
}

export type Step = (wait: Wait, now: Date) => Verdict;

const longestTypingHoldMs = minute;
const retries = { firstGapMs: 5 * second, longestGapMs: minute, giveUpAfterMs: 10 * minute };
const mostRewrites = 4;

/** Takes a step only if every condition for a reply still holds. */
export function decide(wait: Wait, now: Date, step: Step): Verdict {
  if (wait.forbiddenBecause) return { ending: { silence: wait.forbiddenBecause } };
  if (goesAhead(wait)) return step(wait, now);
  if (repliesLeft(wait) <= 0) return { ending: { silence: 'hourly_limit', needsYou: true } };
  const againAt = heldUntil(wait, now);
  return againAt ? { againAt } : step(wait, now);
}

function repliesLeft({ trigger, repliesInLastHour }: Wait): number {
  return venues[trigger].hourlyLimit.replies - repliesInLastHour;
}

/** Crisis resources cost no model call, so they pass a reply that is stuck, and may pass the hourly limit. */
function goesAhead(wait: Wait): boolean {
  if (repliesLeft(wait) + venues[wait.trigger].hourlyLimit.extraInCrisis <= 0) return false;
  if (repliesLeft(wait) > 0 && !wait.isBehindAnother) return false;
  return referralByPhrase(wait.request) !== undefined;
}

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

export function begin({ trigger, request, isBeingWritten }: Wait): Verdict {
  if (!venues[trigger].isLive || referralByPhrase(request)) {
    return { toAnswer: request, progress: {} };
  }
  // The server that was writing has died, and the person should not pay for a late answer.
  if (isBeingWritten) return { ending: { silence: 'model_unavailable' } };
  return { toAnswer: request, progress: { isBeingWritten: true } };
}

export function deliver(draft: Draft, writtenFrom: ReplyRequest): Step {
  const { text: reply, needsOwner: needsYou, ...grounds } = draft;
  return (wait, now) => {
    // A note or a message may have been taken back while the model wrote. A referral quotes neither.
    if (!draft.referral && !isDeepStrictEqual(writtenFrom, wait.request)) {
      return rewriteOrGiveUp(wait, now);
    }
    if (reply === null) return { ending: { silence: 'nothing_to_add' } };
    return { ending: { reply, needsYou, ...grounds } };
  };
}

/** Bounded, or a sender could keep the model writing by deleting a message each time. */
function rewriteOrGiveUp({ rewrites }: Wait, now: Date): Verdict {
  if (rewrites >= mostRewrites) return { ending: { silence: 'kept_changing', needsYou: true } };
  return { againAt: now, progress: { rewrites: rewrites + 1, isBeingWritten: false } };
}

export function retryOrGiveUp(wait: Wait, now: Date): Verdict {
  const failingSince = wait.failingSince ?? now.toISOString();
  const failingForMs = now.getTime() - Date.parse(failingSince);
  if (!venues[wait.trigger].triesAgain || failingForMs >= retries.giveUpAfterMs) {
    return { ending: { silence: 'model_unavailable', needsYou: true } };
  }
  // Waiting as long again as it has been failing doubles each gap.
  const gapMs = Math.min(Math.max(failingForMs, retries.firstGapMs), retries.longestGapMs);
  return { againAt: shifted(now, gapMs), progress: { failingSince } };
}
