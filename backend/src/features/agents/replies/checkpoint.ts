import type { Trigger } from '@meanwhile/contract';
import { second } from '../../../adapters/clock';
import type { Transaction } from '../../../db/database';
import { sharingTransactions } from '../../../db/sharing';
import { lockHeldTimers, type Timer } from '../../../jobs/timers';
import { perServer, type Context } from '../../../server/context';
import { venues } from '../venues';
import { endEachWait } from './endWaits';
import { lockAgents } from './locks';
import type { Thread } from './threadState';
import { decide, type Step, type Verdict } from './verdicts';
import { closeWaits, findWaits, type Wait, type WaitKey } from './waitRepository';

/** A wait whose timer this process holds. */
export interface Claim extends Thread, WaitKey {
  timer: Timer;
}

interface Arrival {
  claim: Claim;
  step: Step;
}

type Lane = (arrival: Arrival) => Promise<Verdict>;

export const mostAtOnce = 50;

const lanesOf = perServer((): Partial<Record<Trigger, Lane>> => ({}));

/**
 * Decides a step of a reply and carries it out, under the locks that a message, a pause or a takeover
 * also takes. Replies that arrive together share the transaction.
 */
export function checkpoint(ctx: Context, claim: Claim, step: Step): Promise<Verdict> {
  const lane = (lanesOf(ctx)[claim.trigger] ??= openLane(ctx, claim.trigger));
  return lane({ claim, step });
}

function openLane(ctx: Context, trigger: Trigger): Lane {
  const { per } = venues[trigger].hourlyLimit;
  return sharingTransactions(ctx, {
    maxSize: mostAtOnce,
    keptApartBy: ({ claim }) => (per === 'thread' ? claim.threadId : claim.ownerId),
    work: (tx, arrivals) => pass(ctx, tx, trigger, arrivals),
  });
}

async function pass(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  arrivals: Arrival[],
): Promise<Verdict[]> {
  const now = ctx.clock.now();
  const claims = arrivals.map(({ claim }) => claim);
  const ownerIds = claims.map(({ ownerId }) => ownerId);
  const timers = claims.map(({ timer }) => timer);
  const [, , heldTokens, waits] = await Promise.all([
    venues[trigger].lock(tx, claims),
    lockAgents(tx, ownerIds, 'act'),
    lockHeldTimers(tx, timers),
    findWaits(tx, trigger, claims, now),
  ]);

  const decided: (Verdict & { wait: Wait })[] = [];
  const verdicts = arrivals.map(({ claim, step }) => {
    const wait = waits.find(({ id }) => id === claim.id);
    if (!wait || !heldTokens.has(claim.timer.leaseToken)) return {};
    const verdict = decide(wait, now, step);
    decided.push({ wait, ...verdict });
    if (verdict.ending?.reply) tx.afterCommit(() => observeLateness(ctx, wait));
    return verdict;
  });

  const going = decided.flatMap(({ wait, progress }) =>
    progress ? { id: wait.id, ...progress } : [],
  );
  const ended = decided.flatMap(({ wait, ending }) => (ending ? { wait, ...ending } : []));
  closeWaits(tx, trigger, going);
  await endEachWait(ctx, tx, trigger, ended);
  return verdicts;
}

function observeLateness(ctx: Context, { trigger, dueAt }: Wait): void {
  const lateMs = ctx.clock.now().getTime() - Date.parse(dueAt);
  ctx.metrics?.replyLateness.observe({ trigger }, Math.max(lateMs, 0) / second);
}
