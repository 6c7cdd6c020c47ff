import { Refusal, type Page } from '@meanwhile/contract';
import type { z } from 'zod';

/** The sort key that a cursor carries, or undefined for the first page. */
export function readCursor<Key>(key: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_value', { field: 'cursor', message: 'cursor: not from this list.' });
  }
}

/** Makes a page from a query that asked for `size + 1` rows. The extra one shows that more follow. */
export function toPage<Row>(rows: Row[], size: number, keyOf: (row: Row) => unknown): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}
