import { sql, type Queries, type Transaction } from '../../../db/database';
import { reasonNotToAnswer } from '../replies/permission';
import { restsOnWithdrawnKnowledge } from '../replies/shownKnowledge';

export interface Visit {
  ownerId: string;
  personId: string;
}

const isBeingWritten = sql`EXISTS (
  SELECT FROM agent_waits WHERE owner_id = message.owner_id AND thread_id = message.id)`;

export async function mayGreet(
  db: Queries,
  { ownerId, personId }: Visit,
  now: Date,
): Promise<boolean> {
  const allowed = await db.first(sql`
    SELECT owner_id FROM (
      SELECT owner_id, ${personId}::uuid AS person_id, NULL::uuid AS thread_id
      FROM agents WHERE owner_id = ${ownerId}
    ) wait WHERE ${reasonNotToAnswer('profile_visit', now)} IS NULL`);
  return Boolean(allowed);
}

/** Its text is null unless it may be shown. */
export function findGreeting(
  db: Queries,
  { ownerId, personId }: Visit,
  today: string,
): Promise<{ text: string | null; isBeingWritten: boolean } | undefined> {
  return db.first(sql`
    SELECT ${isBeingWritten} AS is_being_written,
      CASE WHEN NOT ${restsOnWithdrawnKnowledge({ closeness: 'public', today })} THEN text END AS text
    FROM greetings message WHERE owner_id = ${ownerId} AND visitor_id = ${personId}`);
}

/** Makes way for another, if this one rests on withdrawn knowledge or came to nothing a while ago. */
export function retireSpentGreeting(
  tx: Transaction,
  { ownerId, personId }: Visit,
  today: string,
  failedBefore: Date,
): Promise<void> {
  return tx.run(sql`
    UPDATE greetings message SET visitor_id = NULL
    WHERE owner_id = ${ownerId} AND visitor_id = ${personId} AND NOT is_deleted AND CASE
      WHEN text IS NULL THEN created_at <= ${failedBefore} AND NOT ${isBeingWritten}
      ELSE ${restsOnWithdrawnKnowledge({ closeness: 'public', today })} END`);
}

/** Answers with nothing if the visitor has one already. */
export function insertGreeting(
  tx: Transaction,
  { ownerId, personId }: Visit,
  now: Date,
): Promise<{ id: string } | undefined> {
  return tx.first(sql`
    INSERT INTO greetings (owner_id, visitor_id, created_at) VALUES (${ownerId}, ${personId}, ${now})
    ON CONFLICT DO NOTHING RETURNING id`);
}

export function markCopied(
  tx: Transaction,
  { ownerId, personId }: Visit,
  messageId: string,
): Promise<void> {
  return tx.run(sql`
    UPDATE greetings SET message_id = ${messageId}
    WHERE owner_id = ${ownerId} AND visitor_id = ${personId}`);
}

/** Answers with the id of its copy in an Agent Chat, or with nothing if there is no such greeting. */
export function eraseGreeting(
  db: Queries,
  ownerId: string,
  id: string,
): Promise<{ messageId: string | null } | undefined> {
  return db.first(sql`
    UPDATE greetings SET text = NULL, is_deleted = true
    WHERE id = ${id} AND owner_id = ${ownerId} AND (text IS NOT NULL OR is_deleted)
    RETURNING message_id`);
}
