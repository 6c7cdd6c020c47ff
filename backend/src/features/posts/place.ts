import { instant } from '@meanwhile/contract';
import { z } from 'zod';
import { raw, sql, type Sql } from '../../db/database';

/** The sort key of every list of posts: an instant, and a position that breaks ties. */
export const place = z.tuple([instant, z.int()]);
export type Place = z.infer<typeof place>;

/** The `Place` of the row with this alias. */
export function placeOf(alias: string): Sql {
  return raw(`json_build_array(iso(${alias}.created_at), ${alias}.position)`);
}

export function isBefore(alias: string, [at, position]: Place = ['infinity', 0]): Sql {
  const row = raw(alias);
  return sql`(${row}.created_at, ${row}.position) < (${at}, ${position})`;
}

export function isAfter(alias: string, [at, position]: Place = ['-infinity', 0]): Sql {
  const row = raw(alias);
  return sql`(${row}.created_at, ${row}.position) > (${at}, ${position})`;
}
