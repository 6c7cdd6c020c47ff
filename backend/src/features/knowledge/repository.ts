import { limits, type KnowledgeItem, type KnowledgeUsage } from '@meanwhile/contract';
import { empty, sql, type Queries, type Sql } from '../../db/database';
import { folded } from '../people/fragments';

export type StoredItem = Omit<KnowledgeItem, 'fileUrl'> & { fileKey: string | null };

export interface StoredText {
  text: string;
  searchText: string;
  tokens: number;
}

export type Details = Pick<KnowledgeItem, 'title' | 'audience'> & {
  isTitleFromText: boolean;
  endsOn?: string | null;
};

const detailColumns = sql`id, agent_id, kind, title, bytes, audience, ends_on, tokens, created_at,
  (SELECT media ->> 'key' FROM uploads WHERE uploads.id = upload_id) AS file_key`;
const itemColumns = sql`${detailColumns},
  CASE kind WHEN 'file' THEN substr(text, 1, ${limits.filePreviewLength}) ELSE text END AS text`;

function ownedBy(ownerId: string): Sql {
  return sql`agent_id = (SELECT id FROM agents WHERE owner_id = ${ownerId})`;
}

export async function foldForSearch(db: Queries, text: string): Promise<string> {
  return (await db.one<{ text: string }>(sql`SELECT ${folded(text)} AS text`)).text;
}

/** The items that hold every word of the search, in their title or their text. */
export function listItems(
  db: Queries,
  ownerId: string,
  search: string,
  before: number | undefined,
  count: number,
): Promise<(StoredItem & { position: number })[]> {
  return db.rows(sql`
    SELECT ${itemColumns}, position FROM knowledge_items
    WHERE ${ownedBy(ownerId)}
      ${before === undefined ? empty : sql`AND position < ${before}`}
      AND NOT EXISTS (
        SELECT FROM unnest(string_to_array(${folded(search.replace(/\s+/g, ' '))}, ' ')) AS word
        WHERE strpos(search_title, word) = 0 AND strpos(search_text, word) = 0)
    ORDER BY position DESC LIMIT ${count}`);
}

export function findByClientId(
  db: Queries,
  ownerId: string,
  clientId: string,
): Promise<StoredItem | undefined> {
  return db.first(sql`
    SELECT ${detailColumns}, text FROM knowledge_items
    WHERE ${ownedBy(ownerId)} AND client_id = ${clientId}`);
}

export function findItem(
  db: Queries,
  agentId: string,
  id: string,
): Promise<(StoredItem & Details & { uploadId: string | null }) | undefined> {
  return db.first(sql`
    SELECT ${itemColumns}, is_title_from_text, upload_id FROM knowledge_items
    WHERE id = ${id} AND agent_id = ${agentId}`);
}

export function measureItems(db: Queries, ownerId: string): Promise<KnowledgeUsage> {
  return db.one(sql`
    SELECT count(*) AS items, coalesce(sum(bytes), 0) AS bytes FROM knowledge_items
    WHERE ${ownedBy(ownerId)}`);
}

export async function insertItem(
  db: Queries,
  item: Details &
    StoredText &
    Pick<KnowledgeItem, 'agentId' | 'kind'> & {
      clientId?: string;
      uploadId?: string;
      actionId?: string;
    },
  now: Date,
): Promise<StoredItem> {
  const inserted = await db.one<Omit<StoredItem, 'text'>>(sql`
    INSERT INTO knowledge_items (agent_id, client_id, kind, upload_id, action_id, title, search_title,
      is_title_from_text, text, search_text, audience, ends_on, tokens, created_at)
    VALUES (${item.agentId}, ${item.clientId}, ${item.kind}, ${item.uploadId},
      (SELECT action.id FROM agent_actions action JOIN agents USING (owner_id)
        WHERE action.id = ${item.actionId} AND agents.id = ${item.agentId}),
      ${item.title}, ${folded(item.title)}, ${item.isTitleFromText}, ${item.text}, ${item.searchText},
      ${item.audience}, ${item.endsOn}, ${item.tokens}, ${now})
    RETURNING ${detailColumns}`);
  return { ...inserted, text: item.text };
}

export function updateText(db: Queries, id: string, stored: StoredText): Promise<void> {
  return db.run(sql`
    UPDATE knowledge_items
    SET text = ${stored.text}, search_text = ${stored.searchText}, tokens = ${stored.tokens}
    WHERE id = ${id}`);
}

export function updateDetails(db: Queries, id: string, details: Details): Promise<StoredItem> {
  return db.one(sql`
    UPDATE knowledge_items
    SET title = ${details.title}, search_title = ${folded(details.title)},
      is_title_from_text = ${details.isTitleFromText}, audience = ${details.audience},
      ends_on = ${details.endsOn}
    WHERE id = ${id}
    RETURNING ${itemColumns}`);
}

export function deleteItem(
  db: Queries,
  agentId: string,
  id: string,
): Promise<{ uploadId: string | null } | undefined> {
  return db.first(sql`
    DELETE FROM knowledge_items WHERE id = ${id} AND agent_id = ${agentId} RETURNING upload_id`);
}
