import { limits } from '@meanwhile/contract';
import { sql, type Queries } from '../../db/database';
import { visibleOrBlurredTo, type Viewer } from './fragments';
import { isAfter, placeOf, type Place } from './place';
import { storedPost, type StoredPost } from './present';

const answersShown = 3;

export function findPost(
  db: Queries,
  viewer: Viewer,
  id: string,
): Promise<{ post: StoredPost } | undefined> {
  return db.first(sql`
    SELECT ${storedPost(viewer.id, 'post')} AS post FROM posts post
    WHERE post.id = ${id} AND ${visibleOrBlurredTo(viewer, 'post')}`);
}

export function findReplies(
  db: Queries,
  viewer: Viewer,
  id: string,
  after?: Place,
): Promise<{ reply: StoredPost; answers: StoredPost[]; place: Place }[]> {
  return db.rows(sql`
    SELECT ${storedPost(viewer.id, 'reply')} AS reply, ${placeOf('reply')} AS place,
      to_json(ARRAY(
        SELECT ${storedPost(viewer.id, 'answer')} FROM posts answer
        WHERE answer.reply_to_id = reply.id
          AND ${visibleOrBlurredTo(viewer, 'answer')}
        ORDER BY answer.created_at, answer.position LIMIT ${answersShown}
      )) AS answers
    FROM posts reply
    WHERE reply.reply_to_id = ${id} AND ${isAfter('reply', after)}
      AND ${visibleOrBlurredTo(viewer, 'reply')}
    ORDER BY reply.created_at, reply.position LIMIT ${limits.pageSize + 1}`);
}
