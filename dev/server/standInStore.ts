import { createHash, randomUUID } from 'node:crypto';
import type { Store, Stores } from '@meanwhile/backend/src/adapters/stores/store';
import { creditPackId, creditPacks, id, Refusal } from '@meanwhile/contract';
import { z } from 'zod';

const storeName = 'stand-in';

export const receiptOrder = z.object({
  userId: id,
  packId: creditPackId.default(creditPacks[0].id),
  /** `sandbox` is a test purchase: it adds credits that are never paid out. */
  state: z.enum(['paid', 'pending', 'refused', 'sandbox']).default('paid'),
});

const proofFields = receiptOrder.extend({ externalRef: id });

const checksumOf = (text: string): string => createHash('sha256').update(text).digest('hex');

export function standInReceipt(order: z.input<typeof receiptOrder>): string {
  const fields = String(
    new URLSearchParams(proofFields.parse({ ...order, externalRef: randomUUID() })),
  );
  return `${storeName}:${fields}:${checksumOf(fields)}`;
}

/** Keeps no record, so receipts outlive a restart. Like a real store, it refuses an altered one. */
const standInStore: Store = {
  async verify(proof) {
    const [fields = ''] = proof.split(':');
    if (proof !== `${fields}:${checksumOf(fields)}`) throw new Refusal('receipt_refused');
    const receipt = proofFields.parse(Object.fromEntries(new URLSearchParams(fields)));
    if (receipt.state === 'refused') throw new Refusal('receipt_refused');
    if (receipt.state === 'pending') throw new Refusal('purchase_pending');
    const { externalRef, userId, packId, state } = receipt;
    return { externalRef, userId, productId: packId, quantity: 1, isPaid: state === 'paid' };
  },
};

export const standInStores: Stores = new Map([[storeName, standInStore]]);
