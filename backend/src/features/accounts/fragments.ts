import { limits } from '@meanwhile/contract';
import { raw, sql, type Sql } from '../../db/database';

/** `isAdult`, for the `users` row with this alias. */
export function isOfAge(alias: string, now: Date): Sql {
  const user = raw(alias);
  return sql`${user}.birth_date <=
    (${now}::timestamptz AT TIME ZONE ${user}.time_zone)::date - make_interval(years => ${limits.adultAge})`;
}
