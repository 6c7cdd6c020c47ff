import { sql, type Queries } from '../../db/database';

export async function isActiveUser(db: Queries, id: string): Promise<boolean> {
  return Boolean(await db.first(sql`SELECT id FROM users WHERE id = ${id} AND status = 'active'`));
}

/** False if they already followed. */
export async function insertFollow(
  db: Queries,
  followerId: string,
  followeeId: string,
  now: Date,
): Promise<boolean> {
  const inserted = await db.first(sql`
    INSERT INTO follows (follower_id, followee_id, created_at)
    VALUES (${followerId}, ${followeeId}, ${now}) ON CONFLICT DO NOTHING RETURNING follower_id`);
  return Boolean(inserted);
}

export function deleteFollow(db: Queries, followerId: string, followeeId: string): Promise<void> {
  return db.run(sql`
    DELETE FROM follows WHERE follower_id = ${followerId} AND followee_id = ${followeeId}`);
}

export function insertCloseFriend(db: Queries, ownerId: string, friendId: string): Promise<void> {
  return db.run(sql`
    INSERT INTO close_friends (owner_id, friend_id)
    VALUES (${ownerId}, ${friendId}) ON CONFLICT DO NOTHING`);
}

export function deleteCloseFriend(db: Queries, ownerId: string, friendId: string): Promise<void> {
  return db.run(sql`
    DELETE FROM close_friends WHERE owner_id = ${ownerId} AND friend_id = ${friendId}`);
}

export function insertBlock(
  db: Queries,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<void> {
  return db.run(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${blockerId}, ${blockedId}, ${now}) ON CONFLICT DO NOTHING`);
}

export function deleteBlock(db: Queries, blockerId: string, blockedId: string): Promise<void> {
  return db.run(sql`
    DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`);
}
