import { sql, type Sql } from '../../db/database';

/** The words of the post that a gift went to. Null for a gift to a Digital Self. */
export function giftedText(giftId: Sql): Sql {
  return sql`(
    SELECT gifted.text FROM gifts JOIN posts gifted ON gifted.id = gifts.target_id
    WHERE gifts.id = ${giftId})`;
}
