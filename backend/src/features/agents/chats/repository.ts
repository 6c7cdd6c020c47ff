import type { Silence } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../../db/database';
import type { Thread } from '../replies/threadState';

interface Outcome extends Thread {
  personId: string;
  replyId: string | null;
  silence: Silence | null;
}

/** Undefined while the question still waits. */
export function findOutcome(db: Queries, questionId: string): Promise<Outcome | undefined> {
  return db.first(sql`
    SELECT owner_id, thread_id, person_id, output_message_id AS reply_id, silence
    FROM agent_actions WHERE trigger = 'hub_chat' AND source_id = ${questionId}`);
}

/** Matches the row aliased `wait` that is to answer this question. */
export function isWaitFor({ id, senderId }: { id: string; senderId: string }): Sql {
  return sql`wait.person_id = ${senderId} AND wait.source_id = ${id}`;
}

export async function isWaiting(
  db: Queries,
  question: { id: string; senderId: string },
): Promise<boolean> {
  return Boolean(await db.first(sql`SELECT id FROM agent_waits wait WHERE ${isWaitFor(question)}`));
}

export async function findQuestionsAnsweredBy(db: Queries, replyId: string): Promise<string[]> {
  const rows = await db.rows<{ sourceId: string }>(sql`
    SELECT source_id FROM agent_actions WHERE output_message_id = ${replyId} AND trigger = 'hub_chat'`);
  return rows.map(({ sourceId }) => sourceId);
}

export function hasAnsweredIn(conversationId: Sql): Sql {
  return sql`EXISTS (
    SELECT FROM agent_actions
    WHERE trigger = 'hub_chat' AND silence IS NULL AND thread_id = ${conversationId})`;
}
