import { limits, type FullProfile } from '@meanwhile/contract';
import { sql, type Queries, type Sql } from '../../db/database';
import { hasReported } from '../moderation/fragments';
import { visibleOrBlurredTo, type Viewer } from '../posts/fragments';
import { profileColumns, visibleTo, type StoredProfile } from './profileRepository';

/** Bounds the work where nearly all of a long history is hidden from the viewer. */
const sharesRead = 5000;

/** Counts what the Posts tab would list. */
function postCount(viewer: Viewer): Sql {
  return sql`(SELECT count(*) FROM (
    SELECT FROM (
      SELECT post_id FROM shares WHERE sharer_id = person.id
      ORDER BY created_at DESC LIMIT ${sharesRead}) latest
    WHERE (
      SELECT CASE WHEN post.author_id = person.id THEN ${visibleOrBlurredTo(viewer, 'post', sql`person.id`)}
        ELSE ${visibleOrBlurredTo(viewer, 'post')} END
      FROM posts post WHERE post.id = latest.post_id)
    LIMIT ${limits.countedPosts + 1}) counted)`;
}

export function findFullProfile(
  db: Queries,
  viewer: Viewer,
  id: string,
): Promise<(StoredProfile & Omit<FullProfile, 'avatarUrl'>) | undefined> {
  return db.first(sql`
    SELECT ${profileColumns(viewer.id)}, person.bio, person.created_at,
      json_build_object(
        'posts', ${postCount(viewer)},
        'followers', coalesce(tally.followers, 0),
        'following', coalesce(tally.following, 0)) AS counts,
      (SELECT json_build_object('id', agents.id, 'name', name, 'openToChat', open_to_chat)
        FROM agents WHERE owner_id = person.id AND state = 'active'
          AND NOT ${hasReported(viewer.id, sql`agents.id`)}) AS agent
    FROM users person LEFT JOIN follow_counts tally ON tally.user_id = person.id
    WHERE person.id = ${id} AND ${visibleTo(viewer.id)}`);
}
