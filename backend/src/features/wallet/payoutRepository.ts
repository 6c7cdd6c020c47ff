import type { Payout } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';

export type PayoutOutcome = Exclude<Payout['state'], 'pending'>;

/** What the operator needs in order to pay, or to decide not to. */
export interface PendingPayout extends Pick<Payout, 'id' | 'credits' | 'createdAt'> {
  handle: string;
  address: string | null;
  status: string;
  birthDate: string;
  timeZone: string;
  /** All that was spent on this person by people who have had a purchase refunded. */
  fromRefundedBuyers: number;
}

const columns = sql`id, credits, state, created_at, ended_at`;

export function findLatestPayout(db: Queries, userId: string): Promise<Payout | undefined> {
  return db.first(sql`
    SELECT ${columns} FROM payouts WHERE user_id = ${userId} ORDER BY position DESC LIMIT 1`);
}

export function findRequestedPayout(
  db: Queries,
  userId: string,
  clientId: string,
): Promise<Payout | undefined> {
  return db.first(sql`
    SELECT ${columns} FROM payouts WHERE user_id = ${userId} AND client_id = ${clientId}`);
}

export function findPayout(
  db: Queries,
  id: string,
): Promise<(Payout & { userId: string }) | undefined> {
  return db.first(sql`SELECT ${columns}, user_id FROM payouts WHERE id = ${id}`);
}

export function insertPayout(
  db: Queries,
  request: { userId: string; clientId: string; credits: number },
  now: Date,
): Promise<Payout> {
  return db.one(sql`
    INSERT INTO payouts (user_id, client_id, credits, created_at)
    VALUES (${request.userId}, ${request.clientId}, ${request.credits}, ${now})
    RETURNING ${columns}`);
}

/** Answers with nothing unless it was pending. */
export function markEnded(
  db: Queries,
  ending: { id: string; state: PayoutOutcome; reference?: string },
  now: Date,
): Promise<Payout | undefined> {
  return db.first(sql`
    UPDATE payouts SET state = ${ending.state}, external_ref = ${ending.reference}, ended_at = ${now}
    WHERE id = ${ending.id} AND state = 'pending' RETURNING ${columns}`);
}

export function listPendingPayouts(db: Queries): Promise<PendingPayout[]> {
  return db.rows(sql`
    SELECT payout.id, payout.credits, payout.created_at,
      handle, coalesce(address, former_address) AS address, status, birth_date, time_zone,
      (SELECT coalesce(sum(credits), 0) FROM payments
        WHERE payee_id = payout.user_id AND state = 'done'
          AND payer_id IN (SELECT user_id FROM purchases WHERE state = 'failed' AND is_paid)
      ) AS from_refunded_buyers
    FROM payouts payout JOIN users ON users.id = payout.user_id
    WHERE payout.state = 'pending' ORDER BY payout.position`);
}
