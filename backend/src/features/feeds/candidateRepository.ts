import { raw, sql, type Queries, type Sql } from '../../db/database';
import { walking } from '../../db/walking';
import { isBefore, placeOf, type Place } from '../posts/place';
import { belongsInFlow, readerRow } from './fragments';
import type { Candidate } from './ranking';

/** How many posts are ranked together, newest first. */
export const roundSize = 60;

// These match the indexes `posts_for_everyone` and `moments`.
export const pools = {
  posts: sql`
    post.type = 'post' AND post.audience = 'public' AND post.root_id IS NULL AND post.deleted_at IS NULL`,
  // Moments have no Following tab, so those for a narrower audience are ranked too.
  moments: sql`post.type = 'moment' AND post.deleted_at IS NULL`,
};

/** Whose list is ranked, and from what. */
export interface Ranking {
  readerId: string;
  pool: keyof typeof pools;
}

const columns = sql`
  post.id, post.author_id, post.created_at, post.position,
  post.like_count + 2 * post.reply_count + 3 * post.repost_count AS engagement`;
const newestFirst = sql`ORDER BY post.created_at DESC, post.position DESC`;

/** Whom the reader's people follow. It is a sample, so that it costs the same for every reader. */
function circleOf(readerId: string): Sql {
  return sql`
    SELECT theirs.followee_id AS id, count(*) AS vouchers
    FROM (SELECT followee_id FROM follows WHERE follower_id = ${readerId} LIMIT 30) mine,
      LATERAL (SELECT followee_id FROM follows WHERE follower_id = mine.followee_id LIMIT 50) theirs
    GROUP BY theirs.followee_id`;
}

const liveliestOfEachAuthor = (isInPool: Sql): Sql => sql`
  SELECT id FROM (
    SELECT DISTINCT ON (author_id) *
    FROM (SELECT ${columns} FROM posts post WHERE ${isInPool} ${newestFirst} LIMIT 1000) recent
    ORDER BY author_id, engagement DESC, position DESC
  ) best ORDER BY engagement DESC, position DESC LIMIT 20`;

const latestOfCircle = sql`
  SELECT (
    SELECT post_id FROM shares WHERE sharer_id = closest.id
    ORDER BY created_at DESC, position DESC LIMIT 1)
  FROM (SELECT id FROM circle ORDER BY vouchers DESC, id LIMIT 20) closest`;

/** The next round. The first also has picks: older posts that deserve a place near the top. */
export function findCandidates(
  db: Queries,
  { readerId, pool }: Ranking,
  now: Date,
  before?: Place,
): Promise<(Candidate & { isPick: boolean })[]> {
  const isInPool = pools[pool];
  const unranked = walking(sql`
    SELECT * FROM posts post WHERE ${isInPool} AND ${isBefore('post', before)} ${newestFirst}`);
  return db.rows(sql`
    WITH circle AS (${circleOf(readerId)}),
    newest AS (
      SELECT ${columns} FROM ${readerRow(readerId, now)}, ${unranked} post WHERE ${belongsInFlow}
      ${newestFirst} LIMIT ${raw(String(roundSize))}
    ), picks AS (
      SELECT post.* FROM ${readerRow(readerId, now)},
        ((${liveliestOfEachAuthor(isInPool)}) UNION (${latestOfCircle}) EXCEPT SELECT id FROM newest) pick,
        LATERAL (
          SELECT ${columns} FROM posts post
          WHERE post.id = pick.id AND (${isInPool} AND ${belongsInFlow}) IS TRUE LIMIT 1
        ) post
      WHERE ${before === undefined}
    )
    SELECT author_id, engagement, is_pick, ${placeOf('post')} AS place, coalesce(vouchers, 0) AS vouchers
    FROM (SELECT *, false AS is_pick FROM newest UNION ALL SELECT *, true FROM picks) post
    LEFT JOIN circle ON circle.id = post.author_id
    ${newestFirst}`);
}
