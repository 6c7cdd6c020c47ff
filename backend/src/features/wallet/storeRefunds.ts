import { Refusal } from '@meanwhile/contract';
import { hour } from '../../adapters/clock';
import type { Transaction } from '../../db/database';
import { setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { amountToReclaim } from './balances';
import { openBooks } from './books';
import { findRefunded, lockStoreRef, recordRefund, type StoreRef } from './purchaseRepository';

/** One timer serves every purchase. */
const everyPurchase = '00000000-0000-0000-0000-000000000000';

function nextFullHour({ clock }: Context): Date {
  return new Date((Math.floor(clock.now().getTime() / hour) + 1) * hour);
}

function reclaim(ctx: Context, refunded: StoreRef): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [, purchase] = await Promise.all([
      lockStoreRef(tx, refunded),
      recordRefund(tx, refunded),
    ]);
    if (!purchase) return;
    const { id, userId, credits, isPaid } = purchase;
    const books = await openBooks(ctx, tx, [userId]);
    const left = amountToReclaim(books.of(userId), credits, isPaid);
    await books.enter(
      { userId, kind: 'purchase', causeId: id, isReversal: true },
      { credits: -left.credits, unbackedCredits: -left.unbackedCredits },
    );
  });
}

export async function receiveNotification(
  ctx: Context,
  storeName: string,
  notification: string,
): Promise<void> {
  const store = ctx.stores?.get(storeName);
  if (!store?.readRefund) throw new Refusal('not_found');
  const externalRef = await store.readRefund(notification);
  if (externalRef) await reclaim(ctx, { store: storeName, externalRef });
}

/** For the stores that must be asked. */
export const refundPollJob: Job = {
  kind: 'poll_store_refunds',
  concurrency: () => 1,

  async run(ctx) {
    for (const [name, store] of ctx.stores ?? []) {
      const listed = (await store.listRefunds?.()) ?? [];
      const known = await findRefunded(ctx.db, name, listed);
      for (const externalRef of listed) {
        if (!known.has(externalRef)) await reclaim(ctx, { store: name, externalRef });
      }
    }
    return nextFullHour(ctx);
  },
};

/** On the hour, so that a stream of purchases cannot keep putting it off. */
export function watchForRefunds(ctx: Context, tx: Transaction): Promise<void> {
  return setTimer(tx, refundPollJob.kind, everyPurchase, nextFullHour(ctx));
}
