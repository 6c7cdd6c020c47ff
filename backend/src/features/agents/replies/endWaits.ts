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
import type { Wait } from './waitRepository';

/** Either a reply or a silence. */
export interface Ending extends Pick<Draft, 'promptKnowledgeIds' | 'referral'> {
  reply?: string;
  silence?: Silence;
  knowledgeIds?: string[];
  needsYou?: boolean;
}

function seqOfOwnersAnswer(trigger: Trigger): Sql {
  return sql`(
    SELECT min(seq) ${fromTurns(trigger)}
    WHERE seq > wait.first_seq AND sender_id = wait.owner_id AND NOT by_agent)`;
}

/**
 * The only way that a wait ends: one statement removes it and its timer, and writes its line in Activity.
 * `entry` gives that line's details as JSON, for the row aliased `wait`.
 */
async function moveToActivity(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  which: Sql,
  entry: Sql,
): Promise<void> {
  const { lastSeq, isAnonymous, isLive = false, onEnded } = venues[trigger];
  const mayNeedOwner = sql`NOT ${isAnonymous} AND NOT (${isLive} AND silence IS NOT NULL)`;
  // The reason for a silence, such as a block, could tell the owner who it was.
  const isListed = sql`NOT (${isAnonymous} AND silence IS NOT NULL)`;
  const threads = await tx.rows<EndedWait>(sql`
    WITH ended AS (
      DELETE FROM agent_waits wait WHERE trigger = ${trigger} AND ${which} RETURNING wait.*
    ), cancelled AS (${cancelTimers(replyTimerKind, sql`SELECT id FROM ended`)})
    INSERT INTO agent_actions (
      id, owner_id, person_id, trigger, thread_id, source_id, first_seq, last_seq,
      output_message_id, silence, knowledge_ids, needs_you, shown_knowledge, referral, created_at)
    SELECT id, owner_id, person_id, trigger, thread_id, source_id, first_seq,
      coalesce(last_seq, ${seqOfOwnersAnswer(trigger)}, ${lastSeq}),
      "replyId", silence, coalesce("knowledgeIds", '{}'), "needsYou" IS TRUE AND ${mayNeedOwner},
      ${digestsOf(sql`"promptKnowledgeIds"`)}, referral, ${ctx.clock.now()}::timestamptz
    FROM ended wait, jsonb_to_record(${entry}) AS entry (
      "replyId" uuid, silence text, "knowledgeIds" uuid[], "needsYou" boolean,
      "promptKnowledgeIds" uuid[], referral text)
    WHERE ${isListed} ORDER BY due_at, first_seq
    RETURNING owner_id, thread_id, person_id, source_id, silence, referral, needs_you`);
  if (threads.length > 0) await onEnded?.(ctx, tx, threads);
  await notify(
    ctx,
    tx,
    threads
      .filter(({ needsYou }) => needsYou)
      .map(({ ownerId, personId, threadId }) => ({
        userId: ownerId,
        kind: 'needs_you',
        actorId: personId,
        subjectId: threadId,
      })),
  );
  await announceActivity(ctx, tx, threads);
}

/** Ends all that match `which`, with no reply. */
export function endWaits(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  which: Sql,
  { silence }: { silence: Silence | Sql },
): Promise<void> {
  const entry = sql`jsonb_build_object('silence', ${silence}::text)`;
  return moveToActivity(ctx, tx, trigger, which, entry);
}

/** Ends each in its own way, and stores the replies. */
export async function endEachWait(
  ctx: Context,
  tx: Transaction,
  trigger: Trigger,
  endings: (Ending & { wait: Wait })[],
): Promise<void> {
  if (endings.length === 0) return;
  const replies = endings.flatMap(({ wait, reply }) => (reply ? { wait, text: reply } : []));
  const storedIds = replies.length > 0 ? await venues[trigger].store(ctx, tx, replies) : [];
  const replyIds = new Map(replies.map(({ wait }, index) => [wait, storedIds[index]]));
  const entries = Object.fromEntries(
    endings.map(({ wait, reply, ...entry }) => [
      wait.id,
      { replyId: replyIds.get(wait), ...entry },
    ]),
  );
  const which = sql`wait.id = ANY (${Object.keys(entries)})`;
  const entry = sql`${JSON.stringify(entries)}::jsonb -> wait.id::text`;
  await moveToActivity(ctx, tx, trigger, which, entry);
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
