import { id, instant, limits, type FollowList } from '@meanwhile/contract';
import { z } from 'zod';
import { empty, sql, type Queries, type Sql } from '../../db/database';
import type { UserRef } from './fragments';
import { follows, profileColumns, visibleTo, type StoredProfile } from './profileRepository';

export const followKey = z.object({ followedAt: instant, id });
type FollowKey = z.infer<typeof followKey>;

const sides = {
  followers: { owner: sql`followee_id`, listed: sql`follower_id` },
  following: { owner: sql`follower_id`, listed: sql`followee_id` },
};

export function selectFollows(
  db: Queries,
  viewerId: string,
  { ownerId, list }: { ownerId: string; list: FollowList },
  limit: number,
  after?: FollowKey,
): Promise<(StoredProfile & FollowKey)[]> {
  const { owner, listed } = sides[list];
  return db.rows(sql`
    SELECT ${profileColumns(viewerId)}, tie.created_at AS followed_at
    FROM follows tie JOIN users person ON person.id = tie.${listed}
    WHERE tie.${owner} = ${ownerId} AND ${visibleTo(viewerId)}
      ${after ? sql`AND (tie.created_at, tie.${listed}) < (${after.followedAt}, ${after.id})` : empty}
    ORDER BY tie.created_at DESC, tie.${listed} DESC LIMIT ${limit}`);
}

/** How many people each source of suggestions offers, which bounds the work on a network of any size. */
const sampleSize = 50;
/** Following the viewer weighs as much as this many shared follows. */
const followerWeight = 3;

function latestIn(list: FollowList, ownerId: UserRef): Sql {
  const { owner, listed } = sides[list];
  return sql`(
    SELECT ${listed} AS id FROM follows WHERE ${owner} = ${ownerId}
    ORDER BY created_at DESC LIMIT ${sampleSize})`;
}

/** Minors are suggested only to people whom they already follow. */
export function selectSuggestions(
  db: Queries,
  viewerId: string,
  limit: number,
  now: Date,
): Promise<(StoredProfile & { sharedFollows: number })[]> {
  const followsViewer = follows(sql`person.id`, viewerId);
  return db.rows(sql`
    WITH mentions (id, shared) AS (
      SELECT theirs.id, 1 FROM ${latestIn('following', viewerId)} friend,
        LATERAL ${latestIn('following', sql`friend.id`)} theirs
      UNION ALL SELECT id, 0 FROM ${latestIn('followers', viewerId)} follower
      UNION ALL (SELECT user_id, 0 FROM follow_counts ORDER BY followers DESC, user_id LIMIT ${sampleSize})
      UNION ALL (SELECT id, 0 FROM users ORDER BY created_at DESC LIMIT ${sampleSize})
    )
    SELECT ${profileColumns(viewerId)}, shared_follows
    FROM (SELECT id, sum(shared)::int AS shared_follows FROM mentions GROUP BY id) candidate
    JOIN users person ON person.id = candidate.id
    LEFT JOIN follow_counts counts ON counts.user_id = person.id
    WHERE person.id <> ${viewerId} AND ${visibleTo(viewerId)}
      AND NOT ${follows(viewerId, sql`person.id`)}
      AND (person.birth_date + make_interval(years => ${limits.adultAge}) < ${now}::timestamptz
        OR ${followsViewer})
    ORDER BY shared_follows + (${followsViewer})::int * ${followerWeight} DESC,
      coalesce(counts.followers, 0) DESC, person.handle
    LIMIT ${limit}`);
}
