import { Refusal } from '@meanwhile/contract';
import { z } from 'zod';
import { readSignedByApple } from './appleSignature';
import type { Store } from './store';

interface AppleSettings {
  bundleId: string;
  rootFingerprint: string;
}

const notification = z.object({
  notificationType: z.string(),
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
});

/** A proof is a StoreKit 2 signed transaction. It is checked here, with no call to Apple. */
export function appleStore({ bundleId, rootFingerprint }: AppleSettings): Store {
  const transaction = z.object({
    bundleId: z.literal(bundleId),
    environment: z.enum(['Production', 'Sandbox']),
    transactionId: z.string(),
    productId: z.string(),
    quantity: z.int().positive(),
    appAccountToken: z.string().toLowerCase().optional(),
    revocationDate: z.number().optional(),
  });

  async function read<Payload>(schema: z.ZodType<Payload>, jws: string): Promise<Payload> {
    try {
      return schema.parse(await readSignedByApple(jws, rootFingerprint));
    } catch {
      throw new Refusal('receipt_refused');
    }
  }

  return {
    async verify(proof) {
      const bought = await read(transaction, proof);
      if (bought.revocationDate) throw new Refusal('receipt_refused');
      return {
        externalRef: bought.transactionId,
        productId: bought.productId,
        quantity: bought.quantity,
        userId: bought.appAccountToken,
        isPaid: bought.environment === 'Production',
      };
    },

    async readRefund(signedPayload) {
      const { notificationType, data } = await read(notification, signedPayload);
      if (notificationType !== 'REFUND' || !data?.signedTransactionInfo) return undefined;
      return (await read(transaction, data.signedTransactionInfo)).transactionId;
    },
  };
}
