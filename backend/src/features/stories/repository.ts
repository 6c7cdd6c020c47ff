import { sql, type Queries } from '../../db/database';
import { belongsInFlow, pageLimit, reader, readerRow, readAt } from '../feeds/fragments';
import { storedPost, type StoredPost } from '../posts/present';

/**
 * A ring's tier (2 one's own, 1 unseen, 0 seen), the position of its latest story, and that of the
 * reader's last view when the list was begun. Later views do not reorder the remaining pages.
 */
export type RingPlace = [tier: number, latest: number, lastView: number];

/** One person's live stories. */
interface Ring {
  place: RingPlace;
  stories: { post: StoredPost; isSeen: boolean }[];
}

export function findRings(
  db: Queries,
  readerId: string,
  now: Date,
  before?: RingPlace,
): Promise<Ring[]> {
  const [tier, latest, lastView] = before ?? [3, 0, null];
  return db.rows(sql`
    WITH live AS (
      SELECT post.id, post.author_id, post.position, (
        SELECT position FROM story_views WHERE story_id = post.id AND user_id = ${reader}) AS seen
      FROM ${readerRow(readerId, now)}, posts post
      WHERE post.type = 'story' AND post.expires_at > ${readAt} AND ${belongsInFlow}
        AND post.author_id = ANY (
          ARRAY(SELECT followee_id FROM follows WHERE follower_id = ${readerId}) || ${reader})
    ), begun AS MATERIALIZED (
      SELECT coalesce(${lastView}::bigint, max(seen), 0) AS last_view FROM live
    ), rings AS (
      SELECT author_id, last_view, max(position) AS latest,
        CASE WHEN author_id = ${readerId} THEN 2
          ELSE bool_or(seen IS NULL OR seen > last_view)::int END AS tier
      FROM live, begun GROUP BY author_id, last_view
    )
    SELECT json_build_array(tier, latest, last_view) AS place, (
      SELECT json_agg(
        json_build_object('post', ${storedPost(readerId, 'post')}, 'isSeen', live.seen IS NOT NULL)
        ORDER BY post.created_at, post.position)
      FROM live JOIN posts post USING (id) WHERE live.author_id = rings.author_id) AS stories
    FROM rings WHERE (tier, latest) < (${tier}::bigint, ${latest}::bigint)
    ORDER BY tier DESC, latest DESC ${pageLimit}`);
}

export function insertView(db: Queries, userId: string, storyId: string): Promise<void> {
  return db.run(sql`
    INSERT INTO story_views (story_id, user_id) VALUES (${storyId}, ${userId}) ON CONFLICT DO NOTHING`);
}

export function deleteViews(db: Queries, storyId: string): Promise<void> {
  return db.run(sql`DELETE FROM story_views WHERE story_id = ${storyId}`);
}

export function saveHighlight(db: Queries, storyId: string, isHighlight: boolean): Promise<void> {
  return db.run(sql`UPDATE posts SET is_highlight = ${isHighlight} WHERE id = ${storyId}`);
}
