import { join, sql, type Sql } from '../../db/database';
import type { UserRef } from '../people/fragments';

/** An array of all that someone has reported. A statement reads it once, not once for each row. */
export function reportedBy(reporter: UserRef): Sql {
  return sql`ARRAY(SELECT reports.target_id FROM reports WHERE reports.reporter_id = ${reporter})`;
}

/** Whether they have reported any of these posts, messages, people or Digital Selves. */
export function hasReported(reporter: UserRef, ...targetIds: Sql[]): Sql {
  return sql`(ARRAY[${join(targetIds)}] && ${reportedBy(reporter)})`;
}
