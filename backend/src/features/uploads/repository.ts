import { sql, type Queries } from '../../db/database';

export interface StoredMedia {
  kind: 'image';
  /** Its extension decides the type that the file is served as. */
  key: string;
  thumbnailKey: string | null;
  width: number | null;
  height: number | null;
}

export function insertUpload(
  db: Queries,
  ownerId: string,
  { kind, key, thumbnailKey, width, height }: StoredMedia,
  now: Date,
): Promise<{ id: string }> {
  return db.one(sql`
    INSERT INTO uploads (owner_id, kind, key, thumbnail_key, width, height, created_at)
    VALUES (${ownerId}, ${kind}, ${key}, ${thumbnailKey}, ${width}, ${height}, ${now})
    RETURNING id`);
}

export function findUpload(
  db: Queries,
  ownerId: string,
  id: string,
): Promise<StoredMedia | undefined> {
  return db.first(sql`
    SELECT kind, key, thumbnail_key, width, height FROM uploads
    WHERE id = ${id} AND owner_id = ${ownerId}`);
}
