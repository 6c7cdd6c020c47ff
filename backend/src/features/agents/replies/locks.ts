import { sql, type Sql, type Transaction } from '../../../db/database';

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
  const lock = purpose === 'act' ? sql`pg_advisory_xact_lock_shared` : sql`pg_advisory_xact_lock`;
  return lockInOrder(tx, lock, ownerIds.map(lockKey));
}

/** Replies that count against one limit, across threads, take turns on this. */
export function lockHourlyLimits(tx: Transaction, agents: { ownerId: string }[]): Promise<void> {
  const keys = agents.map(({ ownerId }) => -lockKey(ownerId));
  return lockInOrder(tx, sql`pg_advisory_xact_lock`, keys);
}

function lockInOrder(tx: Transaction, lock: Sql, keys: number[]): Promise<void> {
  const sorted = [...new Set(keys)].sort((a, b) => a - b);
  return tx.run(sql`SELECT count(${lock}(key)) FROM unnest(${sorted}::bigint[]) key`);
}

/** The id's last 48 bits, which are random. */
function lockKey(ownerId: string): number {
  return parseInt(ownerId.slice(-12), 16);
}
