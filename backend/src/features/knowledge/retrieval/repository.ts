import type { Audience } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../../db/database';
import { mayBeHeard } from '../fragments';

/** One wording of an item, and how far the current model has embedded it. */
export interface Source {
  id: string;
  digest: string;
  title: string;
  isTitleFromText: boolean;
  tokens: number;
  bytes: number;
  embeddedPassages: number;
  isEmbedded: boolean;
}

export interface Listener {
  agentId: string;
  /** How close the person who asks is to the owner. */
  closeness: Audience;
  /** `YYYY-MM-DD`, where the owner is. */
  today: string;
}

interface VectorRun {
  reaches: number;
  isLast: boolean;
  dimensions: number;
  vectors: Buffer;
}

function sources(model: string | undefined): Sql {
  return sql`
    SELECT id, digest, title, is_title_from_text, tokens, bytes,
      coalesce(run.reaches, 0) AS embedded_passages, coalesce(run.is_last, false) AS is_embedded
    FROM knowledge_items item LEFT JOIN LATERAL (
      SELECT reaches, is_last FROM knowledge_vectors
      WHERE item_id = item.id AND digest = item.digest AND model = ${model}
      ORDER BY reaches DESC LIMIT 1
    ) run ON true`;
}

export function listHearable(
  db: Queries,
  { agentId, closeness, today }: Listener,
  model: string | undefined,
): Promise<Source[]> {
  return db.rows(sql`
    ${sources(model)}
    WHERE agent_id = ${agentId} AND ${mayBeHeard(closeness, today)}
    ORDER BY position DESC`);
}

export function findSource(db: Queries, id: string, model: string): Promise<Source | undefined> {
  return db.first(sql`${sources(model)} WHERE id = ${id}`);
}

// Decoding a whole large file at once would hold up the event loop.
const charactersPerRead = 2_000_000;

/** Undefined if the item has been reworded or deleted meanwhile. */
export async function readText(db: Queries, source: Source): Promise<string | undefined> {
  let text = '';
  for (let start = 1; start <= source.bytes; start += charactersPerRead) {
    const row = await db.first<{ piece: string }>(sql`
      SELECT substr(text, ${start}, ${charactersPerRead}) AS piece FROM knowledge_items
      WHERE id = ${source.id} AND digest = ${source.digest}`);
    if (!row) return undefined;
    if (!row.piece) break;
    text += row.piece;
  }
  return text;
}

const runsPerRead = 64;

export function readVectors(
  db: Queries,
  source: Source,
  model: string,
  after: number,
): Promise<VectorRun[]> {
  return db.rows(sql`
    SELECT reaches, is_last, dimensions, vectors FROM knowledge_vectors
    WHERE item_id = ${source.id} AND digest = ${source.digest} AND model = ${model}
      AND reaches > ${after}
    ORDER BY reaches LIMIT ${runsPerRead}`);
}

/** Stores nothing, and answers false, unless the wording still stands and the run continues it. */
export async function appendVectors(
  db: Queries,
  source: Source,
  model: string,
  after: number,
  run: VectorRun,
): Promise<boolean> {
  const stored = await db.first(sql`
    INSERT INTO knowledge_vectors (item_id, digest, model, reaches, is_last, dimensions, vectors)
    SELECT id, digest, ${model}, ${run.reaches}, ${run.isLast}, ${run.dimensions}, ${run.vectors}
    FROM (${sources(model)} WHERE id = ${source.id} FOR SHARE OF item) source
    WHERE digest = ${source.digest} AND embedded_passages = ${after}
    ON CONFLICT DO NOTHING
    RETURNING item_id`);
  return Boolean(stored);
}

/** Deletes an item's vectors, except those that `keptModel` made from its present wording. */
export function deleteVectors(db: Queries, itemId: string, keptModel?: string): Promise<void> {
  return db.run(sql`
    DELETE FROM knowledge_vectors run USING knowledge_items item
    WHERE item.id = ${itemId} AND run.item_id = item.id
      AND (run.digest <> item.digest OR run.model IS DISTINCT FROM ${keptModel})`);
}
