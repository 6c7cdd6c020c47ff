import { earnedPercent, earningsOf, Refusal } from '@meanwhile/contract';

/** A row of `wallets`, without what follows from the rest. */
export interface Balances {
  credits: number;
  unbackedCredits: number;
  takings: number;
  unbackedTakings: number;
  paidOut: number;
}

/** Some credits, and how many of them have no money behind them. */
export type Amount = Pick<Balances, 'credits' | 'unbackedCredits'>;

/** A refund after a payout can leave less than nothing. That shows as 0 until new earnings make it up. */
export function earnedCredits({ takings, paidOut }: Balances): number {
  return Math.max(0, earningsOf(takings) - paidOut);
}

export function payableCredits({ takings, unbackedTakings, paidOut }: Balances): number {
  return Math.max(0, earningsOf(takings - unbackedTakings) - paidOut);
}

/** Unbacked credits are spent first. */
export function amountToSpend(payer: Balances, credits: number): Amount {
  if (payer.credits < credits) throw new Refusal('top_up_needed');
  return { credits, unbackedCredits: Math.min(credits, payer.unbackedCredits) };
}

/** Credits whose money has already been paid out come back unbacked, or it could be paid out twice. */
export function amountToRefund(payee: Balances, { credits, unbackedCredits }: Amount): Amount {
  const behindPayouts = Math.ceil((payee.paidOut * 100) / earnedPercent);
  const stillBacked = Math.max(0, payee.takings - payee.unbackedTakings - behindPayouts);
  return { credits, unbackedCredits: Math.max(unbackedCredits, credits - stillBacked) };
}

/** As much of a refunded purchase as the wallet still holds, taken first from credits of its own sort. */
export function amountToReclaim(buyer: Balances, bought: number, wasPaid: boolean): Amount {
  const credits = Math.min(bought, buyer.credits);
  if (!wasPaid) return amountToSpend(buyer, credits);
  const backed = buyer.credits - buyer.unbackedCredits;
  return { credits, unbackedCredits: Math.max(0, credits - backed) };
}
