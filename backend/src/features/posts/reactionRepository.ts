import type { ReactionKind } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../db/database';

export interface Reaction {
  userId: string;
  postId: string;
  kind: ReactionKind;
}

/** Changes a reaction and its counter together. False if there was nothing to change. */
async function counted(db: Queries, write: Sql, change: number): Promise<boolean> {
  const changed = await db.first(sql`
    WITH reaction AS (${write} RETURNING post_id, kind)
    UPDATE posts SET
      like_count = like_count + (reaction.kind = 'like')::int * ${change},
      repost_count = repost_count + (reaction.kind = 'repost')::int * ${change}
    FROM reaction WHERE posts.id = reaction.post_id RETURNING posts.id`);
  return Boolean(changed);
}

export function insertReaction(
  db: Queries,
  { userId, postId, kind }: Reaction,
  now: Date,
): Promise<boolean> {
  const write = sql`
    INSERT INTO reactions (user_id, post_id, kind, created_at)
    VALUES (${userId}, ${postId}, ${kind}, ${now}) ON CONFLICT DO NOTHING`;
  return counted(db, write, +1);
}

export function deleteReaction(db: Queries, { userId, postId, kind }: Reaction): Promise<boolean> {
  const write = sql`
    DELETE FROM reactions WHERE user_id = ${userId} AND post_id = ${postId} AND kind = ${kind}`;
  return counted(db, write, -1);
}

export function insertHidden(db: Queries, userId: string, postId: string): Promise<void> {
  return db.run(sql`
    INSERT INTO hidden_posts (user_id, post_id) VALUES (${userId}, ${postId}) ON CONFLICT DO NOTHING`);
}

export function deleteHidden(db: Queries, userId: string, postId: string): Promise<void> {
  return db.run(sql`DELETE FROM hidden_posts WHERE user_id = ${userId} AND post_id = ${postId}`);
}
