import type { Person } from '@meanwhile/contract';
import { raw, sql, type Sql } from '../../db/database';
import type { Context } from '../../server/context';
import { mediaLink } from '../uploads/links';

/** A user's id: a value, or a column such as sql`member.user_id`. */
export type UserRef = string | Sql;

export function eitherBlocks(one: UserRef, other: UserRef): Sql {
  return sql`(
    EXISTS (SELECT FROM blocks WHERE blocker_id = ${one} AND blocked_id = ${other})
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${other} AND blocked_id = ${one}))`;
}

/** The narrowest of the owner's audiences that the person is in. */
export function closeness(owner: UserRef, person: UserRef): Sql {
  return sql`(CASE
    WHEN EXISTS (SELECT FROM close_friends cf WHERE cf.owner_id = ${owner} AND cf.friend_id = ${person})
      THEN 'close_friends'::audience
    WHEN EXISTS (SELECT FROM follows WHERE follower_id = ${person} AND followee_id = ${owner})
      THEN 'followers'
    ELSE 'public' END)`;
}

// Case is folded here because PostgreSQL's `lower` depends on the database's locale.
function withoutCaseOrMarks(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mn}/gu, '')
    .replaceAll('ς', 'σ');
}

/** Text as search compares it. `unaccent` knows the letters that have no mark to drop: ø, ł, ß. */
export function folded(text: string): Sql {
  return sql`unaccent(${withoutCaseOrMarks(text)})`;
}

/**
 * Whether the words of a query appear, in order, in folded text that starts with a space. One or two
 * letters must start a word: inside one, a trigram index cannot find them.
 */
export function wordsMatch(text: Sql, query: string): Sql {
  const words = withoutCaseOrMarks(query)
    .replace(/[\\%_]/g, '\\$&')
    .replace(/\s+/g, '%');
  const pattern = /^[a-z]{1,2}$/.test(words) ? `% ${words}%` : `%${words}%`;
  return sql`(${text}) LIKE ${folded(pattern)}`;
}

/** The same for the name and handle of the `users` row with this alias. */
export function nameMatches(alias: string, query: string): Sql {
  const user = raw(alias);
  return wordsMatch(
    sql`' ' || ${user}.folded_name || ' ' || ${user}.handle || ' @' || ${user}.handle`,
    query,
  );
}

export type StoredPerson = Omit<Person, 'avatarUrl'> & { avatarKey: string | null };

/** A `StoredPerson` from the `users` row with this alias. */
export function storedPerson(alias: string): Sql {
  const user = raw(alias);
  return sql`json_build_object(
    'id', ${user}.id, 'handle', ${user}.handle,
    'displayName', ${user}.display_name, 'avatarKey', ${user}.avatar_key)`;
}

export function presentPerson(
  ctx: Context,
  { id, handle, displayName, avatarKey }: StoredPerson,
): Person {
  return { id, handle, displayName, avatarUrl: avatarKey && mediaLink(ctx, avatarKey) };
}
