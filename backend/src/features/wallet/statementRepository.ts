import { earningsDays, limits, type Wallet, type WalletTransaction } from '@meanwhile/contract';
import { empty, sql, type Queries } from '../../db/database';
import { eitherBlocks, storedPerson, type StoredPerson } from '../people/fragments';
import type { Balances } from './balances';

interface StoredLine extends Omit<WalletTransaction, 'other'> {
  position: number;
  other: StoredPerson | null;
}

interface EarningsDay {
  date: string;
  fromGifts: number;
  fromChats: number;
}

/** A wallet has no row until credits first move. */
export async function getWallet(db: Queries, userId: string): Promise<Wallet> {
  const wallet = await db.first<Wallet>(sql`
    SELECT user_id, credits, earned_credits FROM wallets WHERE user_id = ${userId}`);
  return wallet ?? { userId, credits: 0, earnedCredits: 0 };
}

export function findBalances(db: Queries, userId: string): Promise<Balances | undefined> {
  return db.first(sql`
    SELECT credits, unbacked_credits, takings, unbacked_takings, paid_out
    FROM wallets WHERE user_id = ${userId}`);
}

export function findLines(db: Queries, userId: string, before?: number): Promise<StoredLine[]> {
  return db.rows(sql`
    SELECT line.id, line.user_id, line.position, line.kind, line.credits, line.is_reversal,
      line.created_at, purchase.external_ref,
      CASE WHEN line.is_reversal THEN 'done'
        ELSE coalesce(payment.state, purchase.state, payout.state) END AS state,
      coalesce(payment.gift_type_id, purchase.pack_id) AS item_id, payment.target_kind,
      (SELECT ${storedPerson('other')} FROM users other
        WHERE other.id = coalesce(nullif(payment.payer_id, line.user_id), payment.payee_id)
          AND other.status = 'active' AND NOT ${eitherBlocks(userId, sql`other.id`)}) AS other
    FROM ledger line
    LEFT JOIN payments payment ON payment.id = line.cause_id
    LEFT JOIN purchases purchase ON purchase.id = line.cause_id
    LEFT JOIN payouts payout ON payout.id = line.cause_id
    WHERE line.user_id = ${userId}
      ${before === undefined ? empty : sql`AND line.position < ${before}`}
    ORDER BY line.position DESC LIMIT ${limits.pageSize + 1}`);
}

/** A refund counts on the day of the fee that it undoes. Its rounding never takes a day below zero. */
export function findEarningsDays(db: Queries, userId: string, now: Date): Promise<EarningsDay[]> {
  return db.rows(sql`
    SELECT date, earned.* FROM users
    CROSS JOIN LATERAL (
      SELECT (${now}::timestamptz AT TIME ZONE time_zone)::date - back AS date
      FROM generate_series(0, ${earningsDays - 1}::int) back
    ) days
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(line.credits) FILTER (WHERE line.kind = 'gift_received'), 0) AS from_gifts,
        greatest(sum(line.credits + coalesce((
          SELECT credits FROM ledger WHERE cause_id = line.cause_id AND kind = line.kind AND is_reversal), 0))
          FILTER (WHERE line.kind = 'agent_earning'), 0) AS from_chats
      FROM ledger line
      WHERE line.user_id = users.id AND NOT line.is_reversal
        AND line.kind IN ('gift_received', 'agent_earning')
        AND line.created_at >= date::timestamp AT TIME ZONE time_zone
        AND line.created_at < (date + 1)::timestamp AT TIME ZONE time_zone
    ) earned
    WHERE users.id = ${userId} ORDER BY date`);
}
