import { z } from 'zod';
import { id, instant } from './inputs';
import { person } from './people';
import { pageOf, paging, type Routes } from './route';

/** Smallest first. An `id` is also the product id in both stores, which set the prices. */
export const creditPacks = [
  { id: 'credits_50', credits: 50 },
  { id: 'credits_250', credits: 250 },
  { id: 'credits_1000', credits: 1000 },
  { id: 'credits_2500', credits: 2500 },
] as const;
export type CreditPack = (typeof creditPacks)[number];
export const creditPackId = z.enum(creditPacks.map((pack) => pack.id));

export const earnedPercent = 70;
export const minimumPayout = 1000;
export const earningsDays = 30;

/** What someone earns of the credits spent on them. Taken of a running total, the remainder carries over. */
export function earningsOf(credits: number): number {
  return Math.floor((credits * earnedPercent) / 100);
}

export const wallet = z.object({ userId: id, credits: z.int(), earnedCredits: z.int() });
export type Wallet = z.infer<typeof wallet>;

export const transactionKind = z.enum([
  'purchase',
  'gift_sent',
  'gift_received',
  'agent_fee',
  'agent_earning',
  'payout',
]);
export type TransactionKind = z.infer<typeof transactionKind>;

export const transactionState = z.enum(['pending', 'done', 'failed']);
export type TransactionState = z.infer<typeof transactionState>;

/** One line of the ledger. A person's lines add up to `credits` plus `earnedCredits`. */
export const walletTransaction = z.object({
  id,
  userId: id,
  kind: transactionKind,
  /** Negative when they left the wallet. */
  credits: z.int(),
  /** The store's own id of a purchase. Null on every other line. */
  externalRef: z.string().nullable(),
  /** `failed` once a later line has reversed it. */
  state: transactionState,
  /** It undoes an earlier line of the same kind: a refund, or the return of a failed payout. */
  isReversal: z.boolean(),
  /** Null for purchases and payouts, and for someone who is gone or blocked. */
  other: person.nullable(),
  /** The id of the pack or of the gift type. */
  itemId: z.string().nullable(),
  /** What a gift was sent to. */
  targetKind: z.enum(['post', 'moment', 'story', 'agent']).nullable(),
  createdAt: instant,
});
export type WalletTransaction = z.infer<typeof walletTransaction>;

export const payout = z.object({
  id,
  credits: z.int(),
  state: transactionState,
  createdAt: instant,
  endedAt: instant.nullable(),
});
export type Payout = z.infer<typeof payout>;

export const earnings = z.object({
  earnedCredits: z.int(),
  /** `earnedCredits`, less what came from credits with no money behind them, such as test purchases. */
  payableCredits: z.int(),
  /** The last 30 days in your time zone, oldest first. A refunded fee counts for nothing. */
  days: z.array(z.object({ date: z.iso.date(), credits: z.int() })),
  /** How the credits of `days` divide. */
  fromGifts: z.int(),
  fromChats: z.int(),
  latestPayout: payout.nullable(),
});
export type Earnings = z.infer<typeof earnings>;

export const walletRoutes = {
  getWallet: { method: 'GET', path: '/wallet', summary: 'Your balances.', answer: wallet },
  addPurchase: {
    method: 'POST',
    path: '/wallet/purchases',
    summary: 'Adds the credits of a store’s receipt. Repeating a receipt adds nothing.',
    body: z.object({ receipt: z.string().min(1).max(20_000) }),
    answer: wallet,
  },
  listTransactions: {
    method: 'GET',
    path: '/wallet/transactions',
    summary: 'Your ledger, newest first.',
    query: paging,
    answer: pageOf(walletTransaction),
  },
  getEarnings: {
    method: 'GET',
    path: '/wallet/earnings',
    summary: 'What you have earned, and how much of it can be paid out.',
    answer: earnings,
  },
  requestPayout: {
    method: 'POST',
    path: '/wallet/payouts',
    summary: 'Asks for all that can be paid out, and holds it until the operator has paid.',
    body: z.object({ clientId: id }),
    answer: payout,
  },
  receiveAppleNotification: {
    method: 'POST',
    path: '/stores/apple/notifications',
    summary: 'Where the App Store tells of refunds. Its signature stands in for a token.',
    isPublic: true,
    body: z.object({ signedPayload: z.string() }),
    answer: z.object({}),
  },
} as const satisfies Routes;
