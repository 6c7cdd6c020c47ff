import type { Audience } from '@meanwhile/contract';
import { sql, type Sql } from '../../db/database';

/** Whether a row of `knowledge_items` may be used, on the owner's date, for someone this close. */
export function mayBeHeard(closeness: Audience, today: string): Sql {
  return sql`audience <= ${closeness}::audience AND (ends_on IS NULL OR ends_on >= ${today}::date)`;
}
