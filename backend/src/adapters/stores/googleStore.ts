import { Refusal } from '@meanwhile/contract';
import { z } from 'zod';
import { day, shifted, type Clock } from '../clock';
import { answerOf, googlePurchasesApi, textOf, type GoogleSettings } from './googleApi';
import type { Store } from './store';

// Both parts go into a path, so neither may hold a character that means something there.
const proofParts = /^(\w+):([\w-][\w.-]{0,1999})$/;
const unknownTokenStatuses = [400, 404, 410];
const purchased = 0;
const pending = 2;
const consumed = 1;
/** Google refuses a start that is more than 30 days back. */
const refundWindowMs = 29 * day;

const productPurchase = z.object({
  purchaseState: z.int(),
  consumptionState: z.int().optional(),
  /** Present only for tests, promotions and rewards. */
  purchaseType: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPage = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const pathOf = (productId: string, token: string): string =>
  `products/${productId}/tokens/${token}`;

/** A proof is `PRODUCT_ID:PURCHASE_TOKEN`, and Google is asked about each. */
export function googleStore(settings: GoogleSettings, clock: Clock): Store {
  const request = googlePurchasesApi(settings, clock);

  return {
    async verify(proof) {
      const [, productId, token] = proofParts.exec(proof) ?? [];
      if (!productId || !token) throw new Refusal('receipt_refused');

      const response = await request('GET', pathOf(productId, token));
      if (unknownTokenStatuses.includes(response.status)) {
        await response.body?.cancel();
        throw new Refusal('receipt_refused');
      }
      const bought = await answerOf(productPurchase, response);
      if (bought.purchaseState === pending) throw new Refusal('purchase_pending');
      if (bought.purchaseState !== purchased) throw new Refusal('receipt_refused');
      return {
        externalRef: token,
        productId: bought.productId ?? productId,
        quantity: bought.quantity,
        userId: bought.obfuscatedExternalAccountId,
        isPaid: bought.purchaseType === undefined,
      };
    },

    async consume({ productId, externalRef }) {
      const path = pathOf(productId, externalRef);
      const bought = await answerOf(productPurchase, await request('GET', path));
      if (bought.purchaseState !== purchased || bought.consumptionState === consumed) return;
      await textOf(await request('POST', `${path}:consume`));
    },

    async listRefunds() {
      const startTime = String(shifted(clock.now(), -refundWindowMs).getTime());
      const refunded: string[] = [];
      let token: string | undefined;
      do {
        const query = new URLSearchParams({ startTime, ...(token && { token }) });
        const page = await answerOf(voidedPage, await request('GET', `voidedpurchases?${query}`));
        refunded.push(...page.voidedPurchases.map((voided) => voided.purchaseToken));
        token = page.tokenPagination?.nextPageToken;
      } while (token);
      return refunded;
    },
  };
}
