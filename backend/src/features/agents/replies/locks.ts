import { sql, type Transaction } from '../../../db/database';

/**
 * Whatever starts a wait or stores a reply holds its agent's lock to `act`, shared with others.
 * Whatever can forbid a reply holds it to `change`, alone. So once a pause has returned, every
 * reply was either committed before it or will see it.
 *
 * Take it after a venue's own lock, and before reading what it guards.
 */
export function lockAgents(
  tx: Transaction,
  ownerIds: string[],
  purpose: 'act' | 'change',
): Promise<void> {
  const keys = [...new Set(ownerIds.map(lockKey))].sort((a, b) => a - b);
  const lock = purpose === 'act' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  return tx.run(sql`SELECT count(${lock}(key)) FROM unnest(${keys}::bigint[]) key`);
}

/** Replies that count against one limit, across threads, take turns on this. */
export function lockHourlyLimit(tx: Transaction, ownerId: string): Promise<void> {
  return tx.run(sql`SELECT pg_advisory_xact_lock(${-lockKey(ownerId)}::bigint)`);
}

/** The id's last 48 bits, which are random. */
function lockKey(ownerId: string): number {
  return parseInt(ownerId.slice(-12), 16);
}
