import { minimumPayout, Refusal, type Payout } from '@meanwhile/contract';
import { finishTimer, setTimer, stillHolds } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { notify } from '../notifications/notify';
import { payableCredits } from './balances';
import { openBooks } from './books';
import {
  findLatestPayout,
  findPayout,
  findRequestedPayout,
  insertPayout,
  markEnded,
  type PayoutOutcome,
} from './payoutRepository';

export { listPendingPayouts, type PayoutOutcome, type PendingPayout } from './payoutRepository';

export function requestPayout(ctx: Context, userId: string, clientId: string): Promise<Payout> {
  return ctx.db.transaction(async (tx) => {
    const [books, repeated, latest] = await Promise.all([
      openBooks(ctx, tx, [userId]),
      findRequestedPayout(tx, userId, clientId),
      findLatestPayout(tx, userId),
    ]);
    if (repeated) return repeated;
    const credits = payableCredits(books.of(userId));
    if (latest?.state === 'pending') throw new Refusal('payout_pending');
    if (credits < minimumPayout) throw new Refusal('payout_too_small');

    const payout = await insertPayout(tx, { userId, clientId, credits }, ctx.clock.now());
    await books.enter({ userId, kind: 'payout', causeId: payout.id }, { paidOut: credits });
    return payout;
  });
}

export async function hasPendingPayout(ctx: Context, userId: string): Promise<boolean> {
  return (await findLatestPayout(ctx.db, userId))?.state === 'pending';
}

/** The operator's command holds no sockets, so it leaves the telling to a server. */
export const payoutEndedJob: Job = {
  kind: 'payout_ended',
  concurrency: () => 2,

  run: (ctx, timer) =>
    ctx.db.transaction(async (tx) => {
      const payout = await findPayout(tx, timer.subjectId);
      if (!payout || !(await stillHolds(tx, timer))) return;
      const { id, userId, state } = payout;
      const kind = state === 'done' ? 'payout_settled' : 'payout_failed';
      await notify(ctx, tx, [{ userId, actorId: userId, kind, subjectId: id }]);
      await finishTimer(tx, timer);
      tx.afterCommit(() => ctx.live.tell([userId], 'wallet:changed', {}));
    }),
};

/** Answers with nothing unless the payout was pending. A failed one gives its credits back. */
export function endPayout(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  id: string,
  state: PayoutOutcome,
  reference?: string,
): Promise<Payout | undefined> {
  return db.transaction(async (tx) => {
    const { userId } = (await findPayout(tx, id)) ?? {};
    if (!userId) return undefined;
    const books = await openBooks({ clock }, tx, [userId]);
    const payout = await markEnded(tx, { id, state, reference }, clock.now());
    if (!payout) return undefined;

    if (state === 'failed') {
      await books.enter(
        { userId, kind: 'payout', causeId: id, isReversal: true },
        { paidOut: -payout.credits },
      );
    }
    await setTimer(tx, payoutEndedJob.kind, id, clock.now());
    return payout;
  });
}
