export interface StorePurchase {
  /** The store's own name for the purchase. Every receipt of it gives the same one. */
  externalRef: string;
  productId: string;
  quantity: number;
  /** The account that the app named when buying. */
  userId?: string;
  /** False for a test purchase or a promotion. */
  isPaid: boolean;
}

export interface Store {
  /** Refuses with `receipt_refused` or `purchase_pending`. Any other error means that it can't tell yet. */
  verify(proof: string): Promise<StorePurchase>;
  /** Tells the store that the credits were delivered. Safe to repeat. */
  consume?(purchase: Pick<StorePurchase, 'externalRef' | 'productId'>): Promise<void>;
  /** The `externalRef` of each purchase that was refunded lately. */
  listRefunds?(): Promise<string[]>;
  /** Verifies a notification from the store. Answers with an `externalRef` if it tells of a refund. */
  readRefund?(notification: string): Promise<string | undefined>;
}

/** By name. A receipt is `NAME:PROOF`. */
export type Stores = ReadonlyMap<string, Store>;
