import type { Silence } from '@meanwhile/contract';
import type { Transaction } from '../../../db/database';
import { setTimer } from '../../../jobs/timers';
import type { Context } from '../../../server/context';
import { refund, settle } from '../../wallet/ledger';
import { startNextWaits } from '../replies/waitQueue';
import type { EndedWait } from '../venues/venue';
import { findQuestionsAnsweredBy } from './repository';
import { withdrawalJob } from './withdrawal';

/** After these the question stays in the chat, for the owner to answer. */
export function isLeftToOwner(silence: Silence): boolean {
  return silence === 'taken_over' || silence === 'owner_answered';
}

/** Runs in the transaction that ends the waits, so each fee buys a reply or comes back, never both. */
export async function onQuestionsEnded(
  ctx: Context,
  tx: Transaction,
  ended: EndedWait[],
): Promise<void> {
  const isEarned = ({ silence, referral }: EndedWait): boolean => !silence && !referral;
  const earned = ended.filter(isEarned).map(({ sourceId }) => sourceId);
  const unearned = ended.filter((wait) => !isEarned(wait)).map(({ sourceId }) => sourceId);
  await settle(ctx, tx, earned);
  await refund(ctx, tx, unearned);

  const now = ctx.clock.now();
  const failed = ended.filter(({ silence }) => silence && !isLeftToOwner(silence));
  await Promise.all([
    ...failed.map(({ sourceId }) => setTimer(tx, withdrawalJob.kind, sourceId, now)),
    startNextWaits(tx, ended, now),
  ]);
  tx.afterCommit(ctx.wakeWorker);
}

/** Does nothing for a message that nobody paid for. */
export async function refundReply(ctx: Context, tx: Transaction, replyId: string): Promise<void> {
  await refund(ctx, tx, await findQuestionsAnsweredBy(tx, replyId));
}
