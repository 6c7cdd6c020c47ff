import type { Audience } from '@meanwhile/contract';
import { sql, type Sql } from '../../db/database';

/** Each is a value or a column. */
export interface Hearing {
  closeness: Audience | Sql;
  today: string | Sql;
}

/** Whether a row of `knowledge_items` may be used, on the owner's date, for someone this close. */
export function mayBeHeard({ closeness, today }: Hearing): Sql {
  return sql`audience <= ${closeness}::audience AND (ends_on IS NULL OR ends_on >= ${today}::date)`;
}
