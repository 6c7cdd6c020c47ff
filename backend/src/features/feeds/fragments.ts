import { limits } from '@meanwhile/contract';
import { raw, sql, type Sql } from '../../db/database';
import { visibleByItself } from '../posts/fragments';

/** Written into the statement, so that its plan is made for a short read. */
export const pageLimit = raw(`LIMIT ${limits.pageSize + 1}`);

/** The reader as a column of `readerRow`. The fragments that use it are then built only once. */
export const reader = sql`reader.id`;
export const readAt = sql`reader.now`;

export function readerRow(readerId: string, now: Date): Sql {
  return sql`(SELECT ${readerId}::uuid AS id, ${now}::timestamptz AS now) reader`;
}

/** Whether `post` may be in the reader's Flow. */
export const belongsInFlow = sql`
  ${visibleByItself(reader, 'post', readAt)}
  AND (SELECT true FROM hidden_posts WHERE user_id = ${reader} AND post_id = post.id) IS NULL`;
