import { raw, sql, type Sql } from '../../db/database';
import { giftedText } from '../gifts/fragments';
import { hasReported } from '../moderation/fragments';
import { eitherBlocks, type UserRef } from '../people/fragments';
import { visibleTo } from '../posts/fragments';

/** The `rootId` and `postType` of an `Occasion`, from the `notifications` row with this alias. */
export function rootOfSubject(alias: string): Sql {
  const subject = sql`${raw(alias)}.subject_id`;
  const root = sql`(SELECT root_id FROM posts WHERE id = ${subject})`;
  return sql`${root} AS root_id,
    (SELECT type FROM posts WHERE id = coalesce(${root}, ${subject})) AS post_type`;
}

const isOfReply = (row: Sql): Sql => sql`${row}.kind IN ('reply', 'agent_reply')`;

/** The replies, aliased `post`, that a notification stands for and its reader may see. */
function fromRepliesOf(reader: UserRef, row: Sql, now: Date): Sql {
  return sql`
    FROM posts post
    WHERE post.root_id = ${row}.subject_id AND post.author_id = ${row}.actor_id
      AND post.addressee_id = ${row}.user_id AND post.by_agent = (${row}.kind = 'agent_reply')
      AND ${visibleTo(reader, 'post', now)}`;
}

function isSubjectVisible(reader: UserRef, row: Sql, now: Date): Sql {
  return sql`(CASE
    WHEN ${isOfReply(row)} THEN (SELECT true ${fromRepliesOf(reader, row, now)} LIMIT 1) IS TRUE
    ELSE (
      SELECT ${visibleTo(reader, 'post', now)} FROM posts post
      WHERE post.id = ${row}.subject_id) IS NOT FALSE END)`;
}

/** For a row that `isShown`: the text of the latest reply, or of what was liked, reposted or sent a gift. */
export function quoteOf(alias: string, now: Date): Sql {
  const row = raw(alias);
  return sql`(CASE
    WHEN ${isOfReply(row)} THEN (
      SELECT post.text ${fromRepliesOf(sql`${row}.user_id`, row, now)}
      ORDER BY post.created_at DESC, post.position DESC LIMIT 1)
    WHEN ${row}.kind = 'gift' THEN ${giftedText(sql`${row}.subject_id`)}
    WHEN ${row}.kind IN ('like', 'reply_like', 'repost') THEN (
      SELECT post.text FROM posts post WHERE post.id = ${row}.subject_id) END)`;
}

/**
 * Whether the `notifications` row with this alias may be listed, counted or pushed. Given its reader
 * as a value, a statement looks up what concerns only them once, not for each row.
 */
export function isShown(reader: UserRef, alias: string, now: Date): Sql {
  const row = raw(alias);
  return sql`(
    NOT ${row}.is_withdrawn
    AND (SELECT status = 'active' FROM users WHERE id = ${row}.actor_id)
    AND NOT ${eitherBlocks(reader, sql`${row}.actor_id`)}
    AND NOT ${hasReported(reader, sql`${row}.actor_id`)}
    AND ${isSubjectVisible(reader, row, now)})`;
}
