import { raw, sql, type Sql } from '../../db/database';
import { eitherBlocks } from '../people/fragments';

/** Whether the `notifications` row with this alias may be listed, counted or pushed. */
export function isShown(alias: string): Sql {
  const row = raw(alias);
  return sql`(
    NOT ${row}.is_withdrawn
    AND (SELECT status = 'active' FROM users WHERE id = ${row}.actor_id)
    AND NOT ${eitherBlocks(sql`${row}.user_id`, sql`${row}.actor_id`)})`;
}
