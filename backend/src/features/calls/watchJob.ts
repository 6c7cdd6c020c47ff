import { callTimings } from '@meanwhile/contract';
import { second, shifted } from '../../adapters/clock';
import type { Transaction } from '../../db/database';
import { setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { endingOf, finishCall } from './ending';
import { findPhones, lockCall, markSeen, type StoredCall } from './repository';

const kind = 'call_watch';
const lookEveryMs = 5 * second;

const ringsUntil = (call: StoredCall): Date => shifted(call.startedAt, callTimings.ringMs);

export function hasRungOut(call: StoredCall, at: Date): boolean {
  return call.state === 'ringing' && at >= ringsUntil(call);
}

export function startWatching(tx: Transaction, call: StoredCall): Promise<void> {
  return setTimer(tx, kind, call.id, shifted(call.startedAt, lookEveryMs));
}

async function arePhonesConnected({ db, live }: Context, callId: string): Promise<boolean> {
  const phones = await findPhones(db, callId);
  const answers = await Promise.all(phones.map(({ socketId }) => live.hasSocket(socketId)));
  return answers.every(Boolean);
}

/** Ends a call that nobody answers or that has lost a phone. Time alone never ends an answered one. */
export const callWatchJob: Job = {
  kind,
  concurrency: () => 8,

  async run(ctx, { subjectId: callId }) {
    const now = ctx.clock.now();
    const areConnected = await arePhonesConnected(ctx, callId);

    return ctx.db.transaction(async (tx) => {
      const call = await lockCall(tx, callId);
      if (!call || call.endedAt) return;

      const isLost = !areConnected && now >= shifted(call.seenAt, callTimings.graceMs);
      if (isLost || call.isBlocked || hasRungOut(call, now)) {
        await finishCall(ctx, tx, callId, endingOf(call), isLost ? new Date(call.seenAt) : now);
        return;
      }

      if (areConnected) await markSeen(tx, callId, now);
      const nextLook = shifted(now, lookEveryMs);
      return hasRungOut(call, nextLook) ? ringsUntil(call) : nextLook;
    });
  },
};
