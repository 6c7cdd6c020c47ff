import { sql, type Queries, type Transaction } from '../../db/database';
import type { StoredMedia } from './media';

interface OwnUpload {
  ownerId: string;
  uploadId: string;
}

interface Hold {
  holderId: string;
  uploadId: string;
}

export function insertUpload(
  db: Queries,
  ownerId: string,
  media: StoredMedia,
  now: Date,
): Promise<{ id: string }> {
  return db.one(sql`
    INSERT INTO uploads (owner_id, media, created_at)
    VALUES (${ownerId}, ${JSON.stringify(media)}, ${now})
    RETURNING id`);
}

/**
 * Answers in the order asked, with undefined for one that is missing or someone else's. Those found
 * cannot be discarded until the transaction ends.
 */
export async function findOwnUploads(
  db: Queries,
  wanted: OwnUpload[],
): Promise<(StoredMedia | undefined)[]> {
  if (wanted.length === 0) return [];
  const rows = await db.rows<{ place: number; media: StoredMedia }>(sql`
    SELECT wanted.place, uploads.media
    FROM unnest(
      ${wanted.map(({ uploadId }) => uploadId)}::uuid[],
      ${wanted.map(({ ownerId }) => ownerId)}::uuid[]
    ) WITH ORDINALITY AS wanted (id, owner_id, place)
    JOIN uploads USING (id, owner_id)
    FOR KEY SHARE OF uploads`);
  const found = new Map(rows.map(({ place, media }) => [place - 1, media]));
  return wanted.map((_, index) => found.get(index));
}

/** For uploads that `findOwnUploads` has found in the same transaction. */
export async function holdUploads(tx: Transaction, holds: Hold[]): Promise<void> {
  if (holds.length === 0) return;
  await tx.run(sql`
    INSERT INTO upload_holds (holder_id, upload_id)
    SELECT * FROM unnest(
      ${holds.map(({ holderId }) => holderId)}::uuid[],
      ${holds.map(({ uploadId }) => uploadId)}::uuid[]
    )
    ON CONFLICT DO NOTHING`);
}

/** Has a second holder keep all that the first has now. */
export function copyHolds(tx: Transaction, fromId: string, toId: string): Promise<void> {
  return tx.run(sql`
    INSERT INTO upload_holds (holder_id, upload_id)
    SELECT ${toId}, upload_id FROM upload_holds WHERE holder_id = ${fromId} FOR KEY SHARE`);
}

/** Answers with the uploads that were held. */
export async function deleteHolds(tx: Transaction, holderIds: string[]): Promise<string[]> {
  const rows = await tx.rows<{ uploadId: string }>(sql`
    DELETE FROM upload_holds WHERE holder_id = ANY (${holderIds}::uuid[]) RETURNING upload_id`);
  return [...new Set(rows.map(({ uploadId }) => uploadId))];
}

export async function deleteIfUnheld(
  tx: Transaction,
  id: string,
): Promise<StoredMedia | undefined> {
  // Locked first, so that the next statement sees a hold that was still being committed.
  await tx.run(sql`SELECT id FROM uploads WHERE id = ${id} FOR UPDATE`);
  const deleted = await tx.first<{ media: StoredMedia }>(sql`
    DELETE FROM uploads
    WHERE id = ${id} AND NOT EXISTS (SELECT FROM upload_holds WHERE upload_id = uploads.id)
    RETURNING media`);
  return deleted?.media;
}
