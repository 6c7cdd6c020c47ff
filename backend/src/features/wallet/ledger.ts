// How other features move credits. Each function works inside the caller's transaction, does
// nothing when repeated with the same id, and sends `wallet:changed` after the commit.
import type { Transaction } from '../../db/database';
import { amountToRefund, amountToSpend } from './balances';
import { openBooks, type Books, type LedgerContext } from './books';
import {
  findParties,
  insertPayment,
  movePayments,
  type GiftDetails,
  type NewPayment,
  type Payment,
} from './paymentRepository';

async function debit(
  tx: Transaction,
  books: Books,
  kind: 'gift_sent' | 'agent_fee',
  wanted: NewPayment,
): Promise<Payment | undefined> {
  const isRepeat = (await findParties(tx, [wanted.id])).length > 0;
  if (isRepeat) return undefined;

  const payment = { ...wanted, ...amountToSpend(books.of(wanted.payerId), wanted.credits) };
  await insertPayment(tx, payment, kind === 'agent_fee' ? 'pending' : 'done');
  await books.enter(
    { userId: payment.payerId, kind, causeId: payment.id },
    { credits: -payment.credits, unbackedCredits: -payment.unbackedCredits },
  );
  return payment;
}

function earn(books: Books, kind: 'gift_received' | 'agent_earning', from: Payment): Promise<void> {
  return books.enter(
    { userId: from.payeeId, kind, causeId: from.id },
    { takings: from.credits, unbackedTakings: from.unbackedCredits },
  );
}

/** A gift: the sender pays and the recipient earns at once. Refuses with `top_up_needed`. */
export async function pay(
  ctx: LedgerContext,
  tx: Transaction,
  gift: NewPayment & GiftDetails,
): Promise<void> {
  const books = await openBooks(ctx, tx, [gift.payerId, gift.payeeId]);
  const payment = await debit(tx, books, 'gift_sent', gift);
  if (payment) await earn(books, 'gift_received', payment);
}

/** An agent's fee: the visitor pays now, and the owner earns at `settle`. Refuses with `top_up_needed`. */
export async function hold(ctx: LedgerContext, tx: Transaction, fee: NewPayment): Promise<void> {
  if (fee.credits === 0) return;
  await debit(tx, await openBooks(ctx, tx, [fee.payerId, fee.payeeId]), 'agent_fee', fee);
}

/** Lets the owner earn those of these fees that are held. Give all of a transaction's ids in one call. */
export async function settle(ctx: LedgerContext, tx: Transaction, feeIds: string[]): Promise<void> {
  const parties = await findParties(tx, feeIds);
  if (parties.length === 0) return;
  const books = await openBooks(ctx, tx, parties);
  for (const fee of await movePayments(tx, feeIds, 'pending', 'done')) {
    await earn(books, 'agent_earning', fee);
  }
}

/** Gives back those of these fees that are held or settled. Give all of a transaction's ids in one call. */
export async function refund(ctx: LedgerContext, tx: Transaction, feeIds: string[]): Promise<void> {
  const parties = await findParties(tx, feeIds);
  if (parties.length === 0) return;
  const books = await openBooks(ctx, tx, parties);
  const [held, settled] = await Promise.all([
    movePayments(tx, feeIds, 'pending', 'failed'),
    movePayments(tx, feeIds, 'done', 'failed'),
  ]);

  for (const fee of [...held, ...settled]) {
    const reversal = { causeId: fee.id, isReversal: true } as const;
    const wasEarned = settled.includes(fee);
    await books.enter(
      { ...reversal, userId: fee.payerId, kind: 'agent_fee' },
      wasEarned ? amountToRefund(books.of(fee.payeeId), fee) : fee,
    );
    if (!wasEarned) continue;
    await books.enter(
      { ...reversal, userId: fee.payeeId, kind: 'agent_earning' },
      { takings: -fee.credits, unbackedTakings: -fee.unbackedCredits },
    );
  }
}
