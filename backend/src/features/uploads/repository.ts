import { sql, type Queries } from '../../db/database';
import type { DocumentFormat } from '../documents/formats';

export interface StoredMedia {
  kind: 'image' | 'document';
  /** Its extension decides the type that the file is served as. */
  key: string;
  name?: string | null;
  format?: DocumentFormat | null;
  thumbnailKey: string | null;
  width: number | null;
  height: number | null;
}

export function insertUpload(
  db: Queries,
  ownerId: string,
  { kind, key, name, format, thumbnailKey, width, height }: StoredMedia,
  now: Date,
): Promise<{ id: string }> {
  return db.one(sql`
    INSERT INTO uploads
      (owner_id, kind, key, name, format, thumbnail_key, width, height, created_at)
    VALUES (${ownerId}, ${kind}, ${key}, ${name}, ${format}, ${thumbnailKey},
      ${width}, ${height}, ${now})
    RETURNING id`);
}

export function findUpload(
  db: Queries,
  ownerId: string,
  id: string,
): Promise<StoredMedia | undefined> {
  return db.first(sql`
    SELECT kind, key, name, format, thumbnail_key, width, height FROM uploads
    WHERE id = ${id} AND owner_id = ${ownerId}`);
}

/** Answers with whether the upload still exists. */
export async function changeUses(db: Queries, id: string, change: 1 | -1): Promise<boolean> {
  return Boolean(
    await db.first(sql`UPDATE uploads SET uses = uses + ${change} WHERE id = ${id} RETURNING id`),
  );
}

export function deleteIfUnused(db: Queries, id: string): Promise<{ key: string } | undefined> {
  return db.first(sql`DELETE FROM uploads WHERE id = ${id} AND uses = 0 RETURNING key`);
}
