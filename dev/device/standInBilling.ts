import type { CreditPack } from '@meanwhile/contract';
import type { Billing, StorePurchase } from '@meanwhile/mobile/src/device/billing';
import type { DevApi } from '../devApi';
import type { Memo } from './memo';

export const storeTitle = 'Test store';
export const storeNote = 'No money moves. A pending payment is approved when the app next starts.';

export const storeChoices = [
  { choice: 'paid', label: 'Buy' },
  { choice: 'pending', label: 'Leave pending' },
  { choice: 'refused', label: 'Be refused' },
  { choice: 'crash', label: 'Buy, then crash before finishing' },
  { choice: 'cancelled', label: 'Cancel' },
] as const;
export type StoreChoice = (typeof storeChoices)[number]['choice'];

const prices: Record<CreditPack['id'], string> = {
  credits_50: '$0.99',
  credits_250: '$4.49',
  credits_1000: '$16.99',
  credits_2500: '$39.99',
};

interface Host {
  devApi: Pick<DevApi, 'receipt'>;
  /** Where the store keeps its unfinished purchases. */
  records: Memo;
  askBuyer(pack: CreditPack, price: string): Promise<StoreChoice>;
  restartApp(): void;
}

export function standInBilling({ devApi, records, askBuyer, restartApp }: Host): Billing {
  const unfinished = async (): Promise<StorePurchase[]> =>
    JSON.parse((await records.read()) ?? '[]');
  const keep = (purchases: StorePurchase[]): Promise<void> =>
    records.write(JSON.stringify(purchases));

  /** Forgotten when the app starts again, which is what approves them. */
  const pendingReceipts = new Set<string>();

  return {
    prices: async () => prices,
    async purchaseCredits(pack, accountId) {
      const state = await askBuyer(pack, prices[pack.id]);
      if (state === 'cancelled' || state === 'refused') return { state };
      const { receipt } = await devApi.receipt(accountId, pack.id);
      const purchase = { receipt, accountId };
      if (state === 'pending') pendingReceipts.add(receipt);
      await keep([...(await unfinished()), purchase]);
      if (state === 'crash') return new Promise<never>(() => restartApp());
      return state === 'paid' ? { state, purchase } : { state };
    },
    unfinishedPurchases: async () =>
      (await unfinished()).filter(({ receipt }) => !pendingReceipts.has(receipt)),
    finish: async ({ receipt }) =>
      keep((await unfinished()).filter((other) => other.receipt !== receipt)),
  };
}
