import { Refusal, timings, type Message } from '@meanwhile/contract';
import { shifted } from '../../../adapters/clock';
import type { Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import { hold } from '../../wallet/ledger';
import { languagesOfCrisis } from '../crisis/phrases';
import { announceThreads } from '../replies/threadState';
import { queueBehindOthers } from '../replies/waitQueue';
import { closeWaits, insertWaits } from '../replies/waitRepository';

/** Such a message gets crisis resources, which are free and wait for nothing. */
export function asksForHelp(text: string): boolean {
  return languagesOfCrisis(text).length > 0;
}

/** Call it in the transaction that stores the question, holding the agent's lock to `act`. */
export async function startPaidWait(
  ctx: Context,
  tx: Transaction,
  question: Message,
  { ownerId, credits }: { ownerId: string; credits: number },
): Promise<void> {
  const { id: sourceId, conversationId: threadId, senderId: personId, seq: firstSeq } = question;
  const now = ctx.clock.now();
  await hold(ctx, tx, { id: sourceId, payerId: personId, payeeId: ownerId, credits });
  const wanted = { ownerId, threadId, personId, sourceId, firstSeq };
  const [wait] = await insertWaits(tx, 'hub_chat', [wanted], now);
  if (!wait) throw new Refusal('agent_paused');

  closeWaits(tx, wait.trigger, [wait]);
  await Promise.all([
    asksForHelp(question.body) || queueBehindOthers(tx, wait, shifted(now, timings.agentAnswerMs)),
    announceThreads(ctx, tx, [wait]),
  ]);
  tx.afterCommit(ctx.wakeWorker);
}
