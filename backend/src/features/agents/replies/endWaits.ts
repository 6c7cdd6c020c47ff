import { trigger as triggers, type Silence, type Trigger } from '@meanwhile/contract';
import { sql, type Sql, type Transaction } from '../../../db/database';
import { cancelTimers } from '../../../jobs/timers';
import type { Context } from '../../../server/context';
import { notify } from '../../notifications/notify';
import { fromTurns, venues } from '../venues';
import type { EndedWait } from '../venues/venue';
import type { Draft } from '../writing/types';
import { reasonNotToAnswer } from './permission';
import { digestsOf } from './shownKnowledge';
import { announceActivity } from './threadState';
import { replyTimerKind } from './waitQueue';
import { type WaitKey } from './waitRepository';

/** Either a reply or a silence. */
interface Ending extends Pick<Draft, 'promptKnowledgeIds' | 'referral'> {
  outputMessageId?: string;
  silence?: Silence | Sql;
  knowledgeIds?: string[];
  needsYou?: boolean;
}

function seqOfOwnersAnswer(trigger: Trigger): Sql {
  return sql`(
    SELECT min(seq) ${fromTurns(trigger)}
    WHERE seq > wait.first_seq AND sender_id = wait.owner_id AND NOT by_agent)`;
}

/** The only way that a wait ends: one statement removes it and its timer, and writes its line in Activity. */
export async function endWaits(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  which: Sql,
  ending: Ending,
): Promise<void> {
  const { outputMessageId, silence, knowledgeIds = [] } = ending;
  const { promptKnowledgeIds = [], referral } = ending;
  const { lastSeq, isAnonymous, isLive, onEnded } = venues[trigger];
  const needsYou = Boolean(ending.needsYou) && !isAnonymous && !(isLive && silence);
  // The reason for a silence, such as a block, could tell the owner who it was.
  const isListed = !(isAnonymous && silence);
  const threads = await tx.rows<EndedWait>(sql`
    WITH ended AS (
      DELETE FROM agent_waits wait WHERE trigger = ${trigger} AND ${which} RETURNING wait.*
    ), cancelled AS (${cancelTimers(replyTimerKind, sql`SELECT id FROM ended`)})
    INSERT INTO agent_actions (
      id, owner_id, person_id, trigger, thread_id, source_id, first_seq, last_seq,
      output_message_id, silence, knowledge_ids, needs_you, shown_knowledge, referral, created_at)
    SELECT id, owner_id, person_id, trigger, thread_id, source_id, first_seq,
      coalesce(last_seq, ${seqOfOwnersAnswer(trigger)}, ${lastSeq}),
      ${outputMessageId}::uuid, ${silence}::text, ${knowledgeIds}::uuid[], ${needsYou}::boolean,
      ${digestsOf(promptKnowledgeIds)}, ${referral}::text, ${ctx.clock.now()}::timestamptz
    FROM ended wait WHERE ${isListed} ORDER BY due_at, first_seq
    RETURNING owner_id, thread_id, person_id, source_id, silence, referral`);
  if (threads.length > 0) await onEnded?.(ctx, tx, threads);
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

export function endWait(
  ctx: Context,
  tx: Transaction,
  { id, trigger }: WaitKey,
  ending: Ending,
): Promise<void> {
  return endWaits(ctx, tx, trigger, sql`wait.id = ${id}`, ending);
}

/** Call it after any change that may forbid a reply, holding the agent's lock to `change`. */
export async function cancelForbiddenWaits(
  ctx: Context,
  tx: Transaction,
  ownerId: string,
): Promise<void> {
  await Promise.all(
    triggers.options.map((trigger) => {
      const silence = reasonNotToAnswer(trigger, ctx.clock.now());
      const forbidden = sql`wait.owner_id = ${ownerId} AND ${silence} IS NOT NULL`;
      return endWaits(ctx, tx, trigger, forbidden, { silence });
    }),
  );
}
