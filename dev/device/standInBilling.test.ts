import { creditPacks } from '@meanwhile/contract';
import { beforeEach, expect, it, vi } from 'vitest';
import { standInBilling } from './standInBilling';

const purchase = { receipt: 'receipt', accountId: 'maya' };
let kept;
beforeEach(() => void (kept = null));

function startApp(choice, restartApp = vi.fn()) {
  return standInBilling({
    devApi: { receipt: async () => ({ receipt: 'receipt' }) },
    records: { read: async () => kept, write: async (text) => void (kept = text) },
    askBuyer: async () => choice,
    restartApp,
  });
}

it('reports a paid purchase until it is finished', async () => {
  const store = startApp('paid');
  expect(await store.purchaseCredits(creditPacks[0], 'maya')).toEqual({ state: 'paid', purchase });
  expect(await store.unfinishedPurchases()).toEqual([purchase]);
  await store.finish(purchase);
  expect(await store.unfinishedPurchases()).toEqual([]);
});

it('approves a pending purchase at the next start', async () => {
  const store = startApp('pending');
  await store.purchaseCredits(creditPacks[0], 'maya');
  expect(await store.unfinishedPurchases()).toEqual([]);
  expect(await startApp('cancelled').unfinishedPurchases()).toEqual([purchase]);
});

it('records the purchase before it crashes the app', async () => {
  await new Promise((restart) =>
    startApp('crash', restart).purchaseCredits(creditPacks[0], 'maya'),
  );
  expect(await startApp('cancelled').unfinishedPurchases()).toEqual([purchase]);
});
