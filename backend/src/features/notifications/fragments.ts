import { raw, sql, type Sql } from '../../db/database';
import { eitherBlocks } from '../people/fragments';
import { visibleTo } from '../posts/fragments';

/** The `rootId` of an `Occasion`, from the `notifications` row with this alias. */
export function rootOfSubject(alias: string): Sql {
  return sql`(SELECT root_id FROM posts WHERE id = ${raw(alias)}.subject_id) AS root_id`;
}

function isSubjectVisible(row: Sql): Sql {
  const isVisible = visibleTo(sql`${row}.user_id`, 'post');
  return sql`(CASE
    WHEN ${row}.kind IN ('reply', 'agent_reply') THEN (
      SELECT true FROM posts post
      WHERE post.root_id = ${row}.subject_id AND post.author_id = ${row}.actor_id
        AND post.addressee_id = ${row}.user_id AND post.by_agent = (${row}.kind = 'agent_reply')
        AND ${isVisible} LIMIT 1) IS TRUE
    ELSE (SELECT ${isVisible} FROM posts post WHERE post.id = ${row}.subject_id) IS NOT FALSE END)`;
}

/** Whether the `notifications` row with this alias may be listed, counted or pushed. */
export function isShown(alias: string): Sql {
  const row = raw(alias);
  return sql`(
    NOT ${row}.is_withdrawn
    AND (SELECT status = 'active' FROM users WHERE id = ${row}.actor_id)
    AND NOT ${eitherBlocks(sql`${row}.user_id`, sql`${row}.actor_id`)}
    AND ${isSubjectVisible(row)})`;
}
