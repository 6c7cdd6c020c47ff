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
    SELECT id, position, digest, title, is_title_from_text, tokens, bytes,
      coalesce(run.reaches, 0) AS embedded_passages, coalesce(run.is_last, false) AS is_embedded
    FROM knowledge_items item LEFT JOIN LATERAL (
      SELECT reaches, is_last FROM knowledge_vectors
      WHERE item_id = item.id AND digest = item.digest AND model = ${model}
      ORDER BY reaches DESC LIMIT 1
    ) run ON true`;
}

/** For each listener, the newest first. */
export async function listHearable(
  db: Queries,
  listeners: Listener[],
  model: string | undefined,
): Promise<Source[][]> {
  const isHeard = mayBeHeard({ closeness: sql`listener.closeness`, today: sql`listener.today` });
  const rows = await db.rows<Source & { place: number }>(sql`
    SELECT listener.place, source.* FROM unnest(
      ${listeners.map((listener) => listener.agentId)}::uuid[],
      ${listeners.map((listener) => listener.closeness)}::audience[],
      ${listeners.map((listener) => listener.today)}::date[]
    ) WITH ORDINALITY AS listener (agent_id, closeness, today, place), LATERAL (
      ${sources(model)} WHERE agent_id = listener.agent_id AND ${isHeard} OFFSET 0
    ) source ORDER BY position DESC`);
  const lists = listeners.map((): Source[] => []);
  for (const { place, ...source } of rows) lists[place - 1]?.push(source);
  return lists;
}

export function findSource(db: Queries, id: string, model: string): Promise<Source | undefined> {
  return db.first(sql`${sources(model)} WHERE id = ${id}`);
}

// Decoding a whole large file at once would hold up the event loop.
const charactersPerRead = 2_000_000;

/** A piece of each item's text. Null if the item has been reworded or deleted meanwhile. */
export async function readPieces(
  db: Queries,
  items: Source[],
  start = 1,
): Promise<(string | null)[]> {
  const rows = await db.rows<{ piece: string | null }>(sql`
    SELECT (
      SELECT substr(text, ${start}, ${charactersPerRead}) FROM knowledge_items
      WHERE id = wanted.id AND digest = wanted.digest) AS piece
    FROM unnest(${items.map(({ id }) => id)}::uuid[], ${items.map(({ digest }) => digest)}::text[])
      WITH ORDINALITY AS wanted (id, digest, place)
    ORDER BY place`);
  return rows.map(({ piece }) => piece);
}

/** The whole of one text, however long. */
export async function readText(db: Queries, source: Source): Promise<string | null> {
  let text = '';
  for (let start = 1; start <= source.bytes; start += charactersPerRead) {
    const [piece] = await readPieces(db, [source], start);
    if (piece === null) return null;
    if (!piece) break;
    text += piece;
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
