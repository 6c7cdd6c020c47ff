// A post's counter holds all its replies. These find the few that a viewer may not see, so that
// the visibility rule runs on those alone and not on a whole thread.
import { raw, sql, type Queries, type Sql } from '../../db/database';
import { hasReported } from '../moderation/fragments';
import { eitherBlocks, type UserRef } from '../people/fragments';
import { visibleOrBlurredTo, type Viewer } from './fragments';

/** Call it for a reply with an audience, a hide-from list or an age restriction of its own. */
export function screenReply(
  db: Queries,
  { rootId, authorId }: { rootId: string; authorId: string },
): Promise<void> {
  return db.run(sql`
    INSERT INTO screened_repliers VALUES (${rootId}, ${authorId}) ON CONFLICT DO NOTHING`);
}

/** Call it when an account is banned or deleted. */
export function screenRepliesOf(db: Queries, authorId: string): Promise<void> {
  return db.run(sql`
    INSERT INTO screened_repliers
    SELECT root_id, author_id FROM posts
    WHERE author_id = ${authorId} AND root_id IS NOT NULL AND deleted_at IS NULL
    ON CONFLICT DO NOTHING`);
}

function rootOf(post: Sql): Sql {
  return sql`coalesce(${post}.root_id, ${post}.id)`;
}

function screenedUnder(post: Sql): Sql {
  return sql`SELECT author_id FROM screened_repliers WHERE root_id = ${rootOf(post)}`;
}

/** Selects those across a block, and the authors of all that the viewer has reported. */
function avoidedBy(viewer: UserRef): Sql {
  return sql`
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewer}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewer}
    UNION ALL SELECT (SELECT author_id FROM moderation_cases WHERE id = case_id)
      FROM reports WHERE reporter_id = ${viewer}`;
}

/** Whether the counter of the `posts` row with this alias may hold replies that the viewer cannot see. */
export function mayHideReplies(viewer: UserRef, alias: string): Sql {
  const post = raw(alias);
  return sql`(${post}.reply_count > 0 AND (
    (${avoidedBy(viewer)} LIMIT 1) IS NOT NULL OR (${screenedUnder(post)} LIMIT 1) IS NOT NULL))`;
}

export function countHiddenReplies(
  db: Queries,
  viewer: Viewer,
  postIds: string[],
): Promise<{ id: string; hidden: number }[]> {
  const post = sql`post`;
  const author = sql`said.author_id`;
  const doubtedWhere = (isInThread: Sql): Sql => sql`ARRAY(
    SELECT author_id FROM posts said WHERE ${isInThread}
      AND (${eitherBlocks(viewer.id, author)} OR ${hasReported(viewer.id, sql`said.id`, author)})
    UNION ${screenedUnder(post)})`;
  // It starts from the shorter list: the thread, or those whom the viewer avoids.
  const doubtedAuthors = sql`CASE
    WHEN (${avoidedBy(viewer.id)} LIMIT 1 OFFSET post.reply_count) IS NULL
      THEN ARRAY(${avoidedBy(viewer.id)} UNION ${screenedUnder(post)})
    WHEN post.root_id IS NULL THEN ${doubtedWhere(sql`said.root_id = post.id`)}
    ELSE ${doubtedWhere(sql`said.reply_to_id = post.id`)} END`;
  return db.rows(sql`
    SELECT post.id, (
      WITH doubted AS (
        SELECT written.id FROM unnest(${doubtedAuthors}) author (id), LATERAL (
          SELECT id, reply_to_id FROM posts WHERE root_id = ${rootOf(post)} AND author_id = author.id OFFSET 0
        ) written
        WHERE post.root_id IS NULL OR written.reply_to_id = post.id)
      SELECT count(*) FILTER (WHERE reply.deleted_at IS NULL AND NOT ${visibleOrBlurredTo(viewer, 'reply')})
      FROM posts reply
      WHERE reply.id = ANY (ARRAY(TABLE doubted)) OR reply.reply_to_id = ANY (ARRAY(TABLE doubted))
    ) AS hidden
    FROM posts post WHERE post.id = ANY (${postIds})`);
}
