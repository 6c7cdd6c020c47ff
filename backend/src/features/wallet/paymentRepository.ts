import type { TransactionState, WalletTransaction } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';
import type { Amount } from './balances';

export interface NewPayment {
  /** The id of the gift, or of the visitor's message. */
  id: string;
  payerId: string;
  payeeId: string;
  credits: number;
}

export interface GiftDetails {
  giftTypeId: string;
  targetKind: NonNullable<WalletTransaction['targetKind']>;
}

export type Payment = NewPayment & Amount;

export function insertPayment(
  db: Queries,
  payment: Payment & Partial<GiftDetails>,
  state: TransactionState,
): Promise<void> {
  const { id, payerId, payeeId, credits, unbackedCredits, giftTypeId, targetKind } = payment;
  return db.run(sql`
    INSERT INTO payments
      (id, payer_id, payee_id, credits, unbacked_credits, gift_type_id, target_kind, state)
    VALUES (${id}, ${payerId}, ${payeeId}, ${credits}, ${unbackedCredits},
      ${giftTypeId}, ${targetKind}, ${state})`);
}

export async function findParties(db: Queries, paymentIds: string[]): Promise<string[]> {
  const rows = await db.rows<{ userId: string }>(sql`
    SELECT unnest(ARRAY[payer_id, payee_id]) AS user_id
    FROM payments WHERE id = ANY (${paymentIds}::uuid[])`);
  return rows.map((row) => row.userId);
}

/** Answers with those that it moved. */
export function movePayments(
  db: Queries,
  ids: string[],
  from: TransactionState,
  to: TransactionState,
): Promise<Payment[]> {
  return db.rows(sql`
    UPDATE payments SET state = ${to} WHERE id = ANY (${ids}::uuid[]) AND state = ${from}
    RETURNING id, payer_id, payee_id, credits, unbacked_credits`);
}
