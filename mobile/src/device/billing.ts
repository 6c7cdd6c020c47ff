import type { CreditPack } from '@meanwhile/contract';

/** A purchase that has been paid for. The store keeps reporting it until it is finished. */
export interface StorePurchase {
  receipt: string;
  /** The account that was named to the store when buying. */
  accountId: string;
}

export type StoreAnswer =
  { state: 'paid'; purchase: StorePurchase } | { state: 'pending' | 'cancelled' | 'refused' };

/** As the store writes them, in the buyer's currency. A pack that it does not sell has none. */
export type StorePrices = Partial<Record<CreditPack['id'], string>>;

/** The app store's own billing. Each method rejects if the store cannot be reached. */
export interface Billing {
  prices(packs: readonly CreditPack[]): Promise<StorePrices>;
  /**
   * Shows the store's sheet. `accountId` goes into the receipt, as Apple's `appAccountToken` or
   * Google's `obfuscatedAccountId`.
   */
  purchaseCredits(pack: CreditPack, accountId: string): Promise<StoreAnswer>;
  /** Those of every account that has bought on this phone. A pending one joins them once paid. */
  unfinishedPurchases(): Promise<StorePurchase[]>;
  finish(purchase: StorePurchase): Promise<void>;
}
