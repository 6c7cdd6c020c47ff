import type { Silence } from '@meanwhile/contract';
import { sql, type Sql, type Transaction } from '../../../db/database';
import { cancelTimers } from '../../../jobs/timers';
import type { Context } from '../../../server/context';
import { fromMessagesOf, isSent, lastSeqOf } from '../../messages/fragments';
import { notify } from '../../notifications/notify';
import type { Draft } from '../writing/types';
import { reasonNotToAnswer } from './permission';
import { digestsOf } from './shownKnowledge';
import { announceActivity, type Thread } from './threadState';
import { replyTimerKind } from './waitRepository';

/** Either a reply or a silence. */
export interface Ending extends Pick<Draft, 'promptKnowledgeIds' | 'referral'> {
  outputMessageId?: string;
  silence?: Silence | Sql;
  knowledgeIds?: string[];
  needsYou?: boolean;
}

const seqOfOwnersAnswer = sql`(
  SELECT min(seq) ${fromMessagesOf(sql`wait.thread_id`)}
  AND seq > wait.first_seq AND sender_id = wait.owner_id AND NOT by_agent AND ${isSent})`;

/** The only way that a wait ends: one statement removes it and its timer, and writes its line in Activity. */
export async function endWaits(
  ctx: Context,
  tx: Transaction,
  which: Sql,
  ending: Ending,
): Promise<void> {
  const { outputMessageId, silence, knowledgeIds = [], needsYou = false } = ending;
  const { promptKnowledgeIds = [], referral } = ending;
  const threads = await tx.rows<Thread & { personId: string }>(sql`
    WITH ended AS (DELETE FROM agent_waits wait WHERE ${which} RETURNING wait.*),
      cancelled AS (${cancelTimers(replyTimerKind, sql`SELECT id FROM ended`)})
    INSERT INTO agent_actions (
      id, owner_id, person_id, trigger, thread_id, source_id, first_seq, last_seq,
      output_message_id, silence, knowledge_ids, needs_you, shown_knowledge, referral, created_at)
    SELECT id, owner_id, person_id, trigger, thread_id, source_id, first_seq,
      coalesce(last_seq, ${seqOfOwnersAnswer}, ${lastSeqOf(sql`wait.thread_id`)}),
      ${outputMessageId}::uuid, ${silence}::text, ${knowledgeIds}::uuid[], ${needsYou}::boolean,
      ${digestsOf(promptKnowledgeIds)}, ${referral}::text, ${ctx.clock.now()}::timestamptz
    FROM ended wait ORDER BY due_at, first_seq
    RETURNING owner_id, thread_id, person_id`);
  if (needsYou) {
    await notify(
      ctx,
      tx,
      threads.map(({ ownerId, personId, threadId }) => ({
        userId: ownerId,
        kind: 'needs_you',
        actorId: personId,
        subjectId: threadId,
      })),
    );
  }
  await announceActivity(ctx, tx, threads);
}

export function endWait(ctx: Context, tx: Transaction, id: string, ending: Ending): Promise<void> {
  return endWaits(ctx, tx, sql`wait.id = ${id}`, ending);
}

/** Call it after any change that may forbid a reply, holding the agent's lock to `change`. */
export function cancelForbiddenWaits(
  ctx: Context,
  tx: Transaction,
  ownerId: string,
): Promise<void> {
  const forbidden = sql`wait.owner_id = ${ownerId} AND ${reasonNotToAnswer} IS NOT NULL`;
  return endWaits(ctx, tx, forbidden, { silence: reasonNotToAnswer });
}
