import { randomUUID } from 'node:crypto';
import type { CreditPack } from '@meanwhile/contract';
import type { StoreAnswer, StorePurchase } from '@meanwhile/mobile/src/device/billing';

/** A store where every purchase is paid for at once. */
export function memoryBilling() {
  const unfinished = new Set<StorePurchase>();
  return {
    unfinished,
    prices: async () => ({}),
    async purchaseCredits(_pack: CreditPack, accountId: string): Promise<StoreAnswer> {
      const purchase = { receipt: randomUUID(), accountId };
      unfinished.add(purchase);
      return { state: 'paid', purchase };
    },
    unfinishedPurchases: async () => [...unfinished],
    finish: async (purchase: StorePurchase) => void unfinished.delete(purchase),
  };
}
