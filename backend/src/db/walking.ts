import { raw, sql, type Sql } from './database';

/**
 * Makes an ordered query a subquery that yields its rows one by one, until the page around it is
 * full. With the rules in the same query, PostgreSQL expects next to no rows, and so checks the
 * whole list and sorts it. A limit that it cannot foresee keeps them out, and favours a quick start.
 */
export function walking(ordered: Sql): Sql {
  return sql`(${ordered} LIMIT (SELECT NULL::bigint))`;
}

interface Search {
  table: string;
  alias: string;
  /** The part of an index that is left to page through, and its order. */
  range: Sql;
  order: Sql;
  isWanted: Sql;
  /** Holds for all that is wanted, and another index can find it. */
  narrowing?: Sql;
  limit: number;
}

const nearRows = raw('200');

/** Selects a page of matches. Common ones fill it from the nearest rows, and rare ones are looked up. */
export function firstMatches(search: Search): Sql {
  const { range, order, isWanted, narrowing, limit } = search;
  const row = raw(search.alias);
  const table = raw(search.table);
  const inOrder = (rows: Sql): Sql =>
    sql`SELECT * FROM ${rows} ${row} WHERE ${range} ORDER BY ${order}`;
  const pageOf = (rows: Sql): Sql =>
    sql`SELECT * FROM ${rows} ${row} WHERE ${isWanted} ORDER BY ${order} LIMIT ${limit}`;
  if (!narrowing) return pageOf(walking(inOrder(table)));

  const narrowed = sql`(SELECT * FROM ${table} ${row} WHERE ${narrowing} OFFSET 0)`;
  const isFull = sql`(SELECT count(*) = ${limit} FROM near)`;
  return sql`
    WITH near AS (${pageOf(sql`(${inOrder(table)} LIMIT ${nearRows})`)})
    SELECT * FROM near WHERE ${isFull}
    UNION ALL SELECT * FROM (${pageOf(walking(inOrder(narrowed)))}) far WHERE NOT ${isFull}`;
}
