import type { Audience, KnowledgeItem } from '@meanwhile/contract';
import { empty, sql, type Queries } from '../../db/database';

export type Content = Pick<KnowledgeItem, 'title' | 'text' | 'audience' | 'tokens'> & {
  isTitleFromText: boolean;
};

/** An item's text, or a part of it. */
export type Passage = Pick<KnowledgeItem, 'title' | 'text'> & { knowledgeId: string };

const itemColumns = sql`id, agent_id, kind, title, text, bytes, audience, ends_on, tokens, created_at`;

export function listItems(
  db: Queries,
  ownerId: string,
  before: number | undefined,
  count: number,
): Promise<(KnowledgeItem & { position: number })[]> {
  return db.rows(sql`
    SELECT ${itemColumns}, position FROM knowledge_items
    WHERE agent_id = (SELECT id FROM agents WHERE owner_id = ${ownerId})
      ${before === undefined ? empty : sql`AND position < ${before}`}
    ORDER BY position DESC LIMIT ${count}`);
}

export function listHearable(
  db: Queries,
  agentId: string,
  closeness: Audience,
): Promise<Passage[]> {
  return db.rows(sql`
    SELECT id AS knowledge_id, title, text FROM knowledge_items
    WHERE agent_id = ${agentId} AND audience <= ${closeness}::audience
    ORDER BY position DESC`);
}

export function findByClientId(
  db: Queries,
  agentId: string,
  clientId: string,
): Promise<KnowledgeItem | undefined> {
  return db.first(sql`
    SELECT ${itemColumns} FROM knowledge_items
    WHERE agent_id = ${agentId} AND client_id = ${clientId}`);
}

export function findContent(
  db: Queries,
  agentId: string,
  id: string,
): Promise<Content | undefined> {
  return db.first(sql`
    SELECT title, is_title_from_text, text, audience, tokens FROM knowledge_items
    WHERE id = ${id} AND agent_id = ${agentId}`);
}

export function measureItems(
  db: Queries,
  agentId: string,
): Promise<{ items: number; bytes: number }> {
  return db.one(sql`
    SELECT count(*) AS items, coalesce(sum(bytes), 0) AS bytes FROM knowledge_items
    WHERE agent_id = ${agentId}`);
}

export function insertItem(
  db: Queries,
  item: Content & Pick<KnowledgeItem, 'agentId' | 'kind'> & { clientId?: string },
  now: Date,
): Promise<KnowledgeItem> {
  return db.one(sql`
    INSERT INTO knowledge_items
      (agent_id, client_id, kind, title, is_title_from_text, text, audience, tokens, created_at)
    VALUES (${item.agentId}, ${item.clientId}, ${item.kind}, ${item.title}, ${item.isTitleFromText},
      ${item.text}, ${item.audience}, ${item.tokens}, ${now})
    RETURNING ${itemColumns}`);
}

export function updateItem(db: Queries, id: string, content: Content): Promise<KnowledgeItem> {
  return db.one(sql`
    UPDATE knowledge_items
    SET title = ${content.title}, is_title_from_text = ${content.isTitleFromText},
      text = ${content.text}, audience = ${content.audience}, tokens = ${content.tokens}
    WHERE id = ${id}
    RETURNING ${itemColumns}`);
}

export async function deleteItem(db: Queries, agentId: string, id: string): Promise<boolean> {
  const deleted = await db.first(sql`
    DELETE FROM knowledge_items WHERE id = ${id} AND agent_id = ${agentId} RETURNING id`);
  return Boolean(deleted);
}
