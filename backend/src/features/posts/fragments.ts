import { raw, sql, type Sql } from '../../db/database';
import { hasReported } from '../moderation/fragments';
import { closeness, eitherBlocks, type UserRef } from '../people/fragments';

/** The injected clock's time, or a column that holds it. */
type TimeRef = Date | Sql;

function isUnexpired(alias: string, now: TimeRef): Sql {
  const post = raw(alias);
  return sql`(${post}.expires_at IS NULL OR ${post}.is_highlight OR ${post}.expires_at > ${now})`;
}

/**
 * Every rule of one row but its age restriction and its expiry.
 * `replyCountRepository.ts` must know of each way in which a reply can be hidden.
 */
function reaches(viewer: UserRef, alias: string, knownAuthor?: Sql): Sql {
  const post = raw(alias);
  const author = knownAuthor ?? sql`${post}.author_id`;
  return sql`(
    ${post}.deleted_at IS NULL
    AND (SELECT poster.status = 'active' FROM users poster WHERE poster.id = ${author})
    AND (${author} = ${viewer} OR (
      ${viewer} <> ALL (${post}.hidden_from)
      AND NOT ${eitherBlocks(viewer, author)}
      AND NOT ${hasReported(viewer, sql`${post}.id`, author)}
      AND (${post}.audience = 'public' OR ${post}.audience <= ${closeness(author, viewer)}))))`;
}

export function suitsAgeOf(viewer: UserRef, alias: string): Sql {
  const post = raw(alias);
  return sql`(
    NOT ${post}.age_restricted OR ${post}.author_id = ${viewer}
    OR (SELECT onlooker.is_adult_confirmed FROM users onlooker WHERE onlooker.id = ${viewer}))`;
}

/** The rules of one row that time does not change. */
export function isMeantFor(viewer: UserRef, alias: string): Sql {
  return sql`(${reaches(viewer, alias)} AND ${suitsAgeOf(viewer, alias)})`;
}

/** `visibleTo` without the look at what is above a reply, for lists that hold no replies. */
export function visibleByItself(viewer: UserRef, alias: string, now: TimeRef): Sql {
  return sql`(${isUnexpired(alias, now)} AND ${isMeantFor(viewer, alias)})`;
}

function allAboveVisible(viewer: UserRef, alias: string, now: TimeRef): Sql {
  const post = raw(alias);
  return sql`(${post}.root_id IS NULL OR (
    SELECT bool_and(${visibleByItself(viewer, 'above', now)}) FROM posts above
    WHERE above.id = ANY (ARRAY[${post}.root_id, ${post}.reply_to_id])))`;
}

/** Whether the viewer may read the `posts` row with this alias. */
export function visibleTo(viewer: UserRef, alias: string, now: TimeRef): Sql {
  return sql`(${visibleByItself(viewer, alias, now)} AND ${allAboveVisible(viewer, alias, now)})`;
}

/** Who is looking, and when. */
export interface Viewer {
  id: string;
  isAdult: boolean;
  now: Date;
}

/**
 * As `visibleTo`, and also what an adult gets blurred until they confirm their age. With a
 * `knownAuthor`, a statement checks the rules about that person once, not for each of their posts.
 */
export function visibleOrBlurredTo(
  { id, isAdult, now }: Viewer,
  alias: string,
  knownAuthor?: Sql,
): Sql {
  return sql`(
    ${isUnexpired(alias, now)} AND ${reaches(id, alias, knownAuthor)}
    AND (${isAdult} OR ${suitsAgeOf(id, alias)})
    AND ${allAboveVisible(id, alias, now)})`;
}
