import { z } from 'zod';
import { id } from './inputs';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Open to people who are not signed in. */
  isPublic?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without one answers 204. */
  answer?: z.ZodType;
}

export type Routes = Record<string, Route>;

export const byId = z.object({ id });
export const paging = z.object({ cursor: z.string().max(300).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
