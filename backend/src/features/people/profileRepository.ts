import type { Profile } from '@meanwhile/contract';
import { z } from 'zod';
import { empty, join, sql, type Queries, type Sql } from '../../db/database';
import { hasReported } from '../moderation/fragments';
import { eitherBlocks, nameMatches, type StoredPerson, type UserRef } from './fragments';

export type StoredProfile = Omit<Profile, 'avatarUrl'> & StoredPerson;

export const searchKey = z.object({ tier: z.int32(), handle: z.string().regex(/^\w+$/) });
type SearchKey = z.infer<typeof searchKey>;

const personId = sql`person.id`;

export function follows(follower: UserRef, followee: UserRef): Sql {
  return sql`EXISTS (SELECT FROM follows WHERE follower_id = ${follower} AND followee_id = ${followee})`;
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
  const tiers = [
    isExact,
    sql`NOT ${isExact} AND ${isFollowed}`,
    sql`NOT ${isExact} AND NOT ${isFollowed}`,
  ];
  const pages = tiers.map(
    (isInTier, tier) => sql`(
      SELECT ${tier}::int AS tier, id, handle, display_name, avatar_key FROM users person
      WHERE ${tier >= after.tier} AND handle > ${tier === after.tier ? after.handle : ''}
        AND ${isInTier} AND id <> ${viewerId} AND ${visibleTo(viewerId)}
        ${query ? sql`AND ${nameMatches('person', query)}` : empty}
      ORDER BY handle LIMIT ${limit})`,
  );
  return db.rows(sql`
    SELECT tier, ${profileColumns(viewerId)} FROM (${join(pages, ' UNION ALL ')}) person
    ORDER BY tier, handle LIMIT ${limit}`);
}
