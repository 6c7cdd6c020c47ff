import type { TransactionKind } from '@meanwhile/contract';
import { sql, type Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { earnedCredits, type Balances } from './balances';

export type LedgerContext = Pick<Context, 'clock'> & Partial<Pick<Context, 'live'>>;

interface Line {
  userId: string;
  kind: TransactionKind;
  /** The purchase, payment or payout. */
  causeId: string;
  isReversal?: true;
}

/** Some wallets, locked until the transaction ends. */
export interface Books {
  of(userId: string): Balances;
  /** The only way that a balance changes: adds `change` to it, and writes the ledger's line. */
  enter(line: Line, change: Partial<Balances>): Promise<void>;
}

function changed(before: Balances, change: Partial<Balances>): Balances {
  const sum = (field: keyof Balances): number => before[field] + (change[field] ?? 0);
  return {
    credits: sum('credits'),
    unbackedCredits: sum('unbackedCredits'),
    takings: sum('takings'),
    unbackedTakings: sum('unbackedTakings'),
    paidOut: sum('paidOut'),
  };
}

const worth = (balances: Balances): number => balances.credits + earnedCredits(balances);

/** Wallets are locked together and in the order of their ids, so two people can pay each other at once. */
export async function openBooks(
  ctx: LedgerContext,
  tx: Transaction,
  userIds: string[],
): Promise<Books> {
  const rows = await tx.rows<Balances & { userId: string }>(sql`
    INSERT INTO wallets (user_id) SELECT DISTINCT unnest(${userIds}::uuid[]) ORDER BY 1
    ON CONFLICT (user_id) DO UPDATE SET credits = wallets.credits
    RETURNING user_id, credits, unbacked_credits, takings, unbacked_takings, paid_out`);
  const wallets = new Map<string, Balances>(rows.map((row) => [row.userId, row]));

  function of(userId: string): Balances {
    const balances = wallets.get(userId);
    if (!balances) throw new Error('That wallet is not among those locked.');
    return balances;
  }

  async function enter(line: Line, change: Partial<Balances>): Promise<void> {
    const { userId, kind, causeId, isReversal = false } = line;
    const before = of(userId);
    const after = changed(before, change);
    wallets.set(userId, after);
    await tx.run(sql`
      WITH wallet AS (
        UPDATE wallets SET credits = ${after.credits}, unbacked_credits = ${after.unbackedCredits},
          takings = ${after.takings}, unbacked_takings = ${after.unbackedTakings},
          paid_out = ${after.paidOut}, earned_credits = ${earnedCredits(after)}
        WHERE user_id = ${userId}
      )
      INSERT INTO ledger (user_id, kind, credits, cause_id, is_reversal, created_at)
      VALUES (${userId}, ${kind}, ${worth(after) - worth(before)}, ${causeId}, ${isReversal},
        ${ctx.clock.now()})`);
    tx.afterCommit(() => ctx.live?.tell([userId], 'wallet:changed', {}));
  }

  return { of, enter };
}
