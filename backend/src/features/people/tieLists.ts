import { limits, type Page, type Person, type Profile } from '@meanwhile/contract';
import { z } from 'zod';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from './fragments';
import { presentProfile } from './profiles';
import { selectBlocked, selectCloseFriends, type Tie } from './tieListRepository';

async function newestFirst<Row extends Tie>(
  cursor: string | undefined,
  select: (limit: number, before: number) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await select(
    limits.pageSize + 1,
    readCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER,
  );
  return toPage(rows, limits.pageSize, (row) => row.position);
}

export async function listBlocked(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Person>> {
  const page = await newestFirst(cursor, (...range) => selectBlocked(ctx.db, userId, ...range));
  return mapPage(page, (person) => presentPerson(ctx, person));
}

export async function listCloseFriends(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Profile>> {
  const page = await newestFirst(cursor, (...range) =>
    selectCloseFriends(ctx.db, userId, ...range),
  );
  return mapPage(page, (profile) => presentProfile(ctx, profile));
}
