import { creditPacks, Refusal, type Wallet } from '@meanwhile/contract';
import { minute, shifted } from '../../adapters/clock';
import type { Store } from '../../adapters/stores/store';
import { setTimer } from '../../jobs/timers';
import type { Job } from '../../jobs/worker';
import type { Context } from '../../server/context';
import { openBooks } from './books';
import {
  findRefunded,
  getPurchase,
  insertPurchase,
  lockStoreRef,
  type Purchase,
} from './purchaseRepository';
import { getWallet } from './statementRepository';
import { watchForRefunds } from './storeRefunds';

/** Each receipt may cost a call to a store, whose quota everyone shares. */
const appStores = ['apple', 'google'];
const consumeRetryMs = 5 * minute;

/** Google refunds what is not consumed within three days, so this tries until it is. */
export const consumeJob: Job = {
  kind: 'consume_purchase',
  concurrency: () => 4,

  async run(ctx, timer) {
    const { store, externalRef, packId } = await getPurchase(ctx.db, timer.subjectId);
    try {
      return await storeNamed(ctx, store).consume?.({ externalRef, productId: packId });
    } catch (err) {
      ctx.log.error({ err, store }, 'purchase not consumed');
      return shifted(ctx.clock.now(), consumeRetryMs);
    }
  },
};

function storeNamed(ctx: Context, name: string): Store {
  const store = ctx.stores?.get(name);
  // A store that the operator has yet to set up must not make a phone give up a paid receipt.
  if (!store) throw new Refusal(appStores.includes(name) ? 'store_unavailable' : 'receipt_refused');
  return store;
}

async function verify(
  ctx: Context,
  userId: string,
  receipt: string,
): Promise<Omit<Purchase, 'id'>> {
  const [store = '', ...proof] = receipt.split(':');
  const bought = await storeNamed(ctx, store)
    .verify(proof.join(':'))
    .catch((err: unknown) => {
      if (err instanceof Refusal) throw err;
      ctx.log.error({ err, store }, 'receipt not checked');
      throw new Refusal('store_unavailable');
    });
  const pack = creditPacks.find(({ id }) => id === bought.productId);
  if (!pack) throw new Refusal('receipt_refused');
  if (bought.userId !== userId) throw new Refusal('receipt_not_yours');

  const { externalRef, isPaid, quantity } = bought;
  return { userId, store, externalRef, isPaid, packId: pack.id, credits: pack.credits * quantity };
}

export async function addPurchase(ctx: Context, userId: string, receipt: string): Promise<Wallet> {
  const purchase = await verify(ctx, userId, receipt);
  const { externalRef, credits, isPaid } = purchase;
  const store = storeNamed(ctx, purchase.store);

  return ctx.db.transaction(async (tx) => {
    const [, books, refunded] = await Promise.all([
      lockStoreRef(tx, purchase),
      openBooks(ctx, tx, [userId]),
      findRefunded(tx, purchase.store, [externalRef]),
    ]);
    if (refunded.has(externalRef)) throw new Refusal('receipt_refused');

    const added = await insertPurchase(tx, purchase);
    if (added) {
      await books.enter(
        { userId, kind: 'purchase', causeId: added.id },
        { credits, unbackedCredits: isPaid ? 0 : credits },
      );
      if (store.consume) await setTimer(tx, consumeJob.kind, added.id, ctx.clock.now());
      if (store.listRefunds) await watchForRefunds(ctx, tx);
    }
    return getWallet(tx, userId);
  });
}
