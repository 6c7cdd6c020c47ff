import type { CreditPack } from '@meanwhile/contract';
import type { Billing, StorePurchase } from '@meanwhile/mobile/src/device/billing';
import { devApi } from '../page/devServer';
import { askBuyer } from './billingSheet';
import { phoneName } from './thisPhone';

const prices: Record<CreditPack['id'], string> = {
  credits_50: '$0.99',
  credits_250: '$4.49',
  credits_1000: '$16.99',
  credits_2500: '$39.99',
};

// Apart from the phone's memory, because a store remembers a purchase when the app is wiped.
const key = `meanwhile-store/${phoneName}`;
const unfinished = (): StorePurchase[] => JSON.parse(localStorage.getItem(key) ?? '[]');
const keep = (purchases: StorePurchase[]): void =>
  localStorage.setItem(key, JSON.stringify(purchases));

/** Forgotten when the page loads again, which is what approves them. */
const pendingReceipts = new Set<string>();

function crash(): Promise<never> {
  return new Promise(() => location.reload());
}

export const billing: Billing = {
  prices: async () => prices,
  async purchaseCredits(pack, accountId) {
    const state = await askBuyer(pack, prices[pack.id]);
    if (state === 'cancelled' || state === 'refused') return { state };
    const { receipt } = await devApi.receipt(accountId, pack.id);
    const purchase = { receipt, accountId };
    keep([...unfinished(), purchase]);
    if (state === 'crash') return crash();
    if (state === 'paid') return { state, purchase };
    pendingReceipts.add(receipt);
    return { state };
  },
  unfinishedPurchases: async () =>
    unfinished().filter(({ receipt }) => !pendingReceipts.has(receipt)),
  finish: async ({ receipt }) => keep(unfinished().filter((other) => other.receipt !== receipt)),
};
