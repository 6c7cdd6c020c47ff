import type { Profile } from '@meanwhile/contract';
import { z } from 'zod';
import { join, sql, type Queries, type Sql } from '../../db/database';
import { firstMatches } from '../../db/walking';
import { hasReported } from '../moderation/fragments';
import { eitherBlocks, nameMatches, type StoredPerson, type UserRef } from './fragments';

export type StoredProfile = Omit<Profile, 'avatarUrl'> & StoredPerson;

export const searchKey = z.object({ tier: z.int32(), handle: z.string().regex(/^\w+$/) });
type SearchKey = z.infer<typeof searchKey>;

const personId = sql`person.id`;

/** Not EXISTS, for which PostgreSQL may read all that a person follows. */
export function follows(follower: UserRef, followee: UserRef): Sql {
  return sql`((SELECT true FROM follows WHERE follower_id = ${follower} AND followee_id = ${followee}) IS NOT NULL)`;
}

/** This and `profileColumns` read the `users` row with the alias `person`. */
export function visibleTo(viewerId: string): Sql {
  return sql`person.status = 'active' AND NOT ${eitherBlocks(viewerId, personId)}
    AND NOT ${hasReported(viewerId, personId)}`;
}

export function profileColumns(viewerId: string): Sql {
  return sql`
    person.id, person.handle, person.display_name, person.avatar_key,
    ${follows(viewerId, personId)} AS is_following,
    ${follows(personId, viewerId)} AS follows_you,
    EXISTS (SELECT FROM close_friends WHERE owner_id = ${viewerId} AND friend_id = person.id)
      AS is_close_friend`;
}

export function findProfile(
  db: Queries,
  viewerId: string,
  id: string,
): Promise<StoredProfile | undefined> {
  return db.first(sql`
    SELECT ${profileColumns(viewerId)} FROM users person
    WHERE person.id = ${id} AND ${visibleTo(viewerId)}`);
}

/** The exact handle, then people whom the viewer follows, then the rest. Each tier reads one page at most. */
export function searchProfiles(
  db: Queries,
  viewerId: string,
  query: string,
  limit: number,
  after: SearchKey = { tier: 0, handle: '' },
): Promise<(StoredProfile & SearchKey)[]> {
  const isExact = sql`person.handle = ${query.replace(/^@/, '').toLowerCase()}`;
  const isFollowed = follows(viewerId, personId);
  const isNamed = query ? nameMatches('person', query) : undefined;
  const amongFollowed = sql`
    person.id = ANY (ARRAY(SELECT followee_id FROM follows WHERE follower_id = ${viewerId}))`;
  const tiers = [
    { isInTier: isExact, narrowing: isExact },
    // One or two letters match more people than anyone follows.
    {
      isInTier: sql`NOT ${isExact} AND ${isFollowed}`,
      narrowing: query.length > 2 ? isNamed : amongFollowed,
    },
    { isInTier: sql`NOT ${isExact} AND NOT ${isFollowed}`, narrowing: isNamed },
  ];
  const pages = tiers.map(({ isInTier, narrowing }, tier) => {
    const page = firstMatches({
      table: 'users',
      alias: 'person',
      range: sql`handle > ${tier === after.tier ? after.handle : ''}`,
      order: sql`handle`,
      isWanted: sql`${isNamed ?? sql`true`} AND ${isInTier} AND id <> ${viewerId} AND ${visibleTo(viewerId)}`,
      narrowing,
      limit,
    });
    return sql`SELECT ${tier}::int AS tier, * FROM (${page}) page WHERE ${tier >= after.tier}`;
  });
  return db.rows(sql`
    SELECT tier, ${profileColumns(viewerId)} FROM (${join(pages, ' UNION ALL ')}) person
    ORDER BY tier, handle LIMIT ${limit}`);
}
