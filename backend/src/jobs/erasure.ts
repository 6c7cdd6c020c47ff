import { raw, sql, type Sql } from '../db/database';
import type { Context } from '../server/context';

/**
 * Commits one bounded step of erasing a person, and tells whether it found anything to erase.
 * It is called until it finds nothing, and again after a crash.
 */
export type Erasure = (ctx: Context, userId: string) => Promise<boolean>;

export const rowsPerStep = 500;

type RowsOf = (userId: string) => Sql;

function changing(table: string, change: Sql, where: RowsOf): Erasure {
  return async ({ db }, userId) => {
    const found = await db.first(sql`
      WITH batch AS (SELECT ctid FROM ${raw(table)} WHERE ${where(userId)} LIMIT ${rowsPerStep}),
        changed AS (${change} WHERE ctid = ANY (ARRAY(TABLE batch)))
      SELECT true FROM batch LIMIT 1`);
    return Boolean(found);
  };
}

/** Deletes the rows that have the person's id in this column. */
export function deleting(table: string, column: string): Erasure {
  return deletingWhere(table, (userId) => sql`${raw(column)} = ${userId}`);
}

export function deletingWhere(table: string, where: RowsOf): Erasure {
  return changing(table, sql`DELETE FROM ${raw(table)}`, where);
}

/** An updated row must no longer match. */
export function updating(table: string, assignments: Sql, where: RowsOf): Erasure {
  return changing(table, sql`UPDATE ${raw(table)} SET ${assignments}`, where);
}

/** For rows that leave by a feature's own rules, such as those that keep its counters. */
export function oneByOne<Row>(
  select: RowsOf,
  erase: (ctx: Context, row: Row) => Promise<void>,
): Erasure {
  return async (ctx, userId) => {
    const row = await ctx.db.first<Row>(sql`${select(userId)} LIMIT 1`);
    if (row) await erase(ctx, row);
    return Boolean(row);
  };
}
