import { limits, type Page, type Person, type Profile } from '@meanwhile/contract';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson, type StoredPerson } from './fragments';
import { searchKey } from './profileRepository';
import { presentProfile } from './profiles';
import { selectBlocked, selectCloseFriends } from './tieListRepository';

const handleKey = searchKey.pick({ handle: true });

async function pageByHandle<Row extends StoredPerson>(
  cursor: string | undefined,
  select: (limit: number, afterHandle: string) => Promise<Row[]>,
): Promise<Page<Row>> {
  const rows = await select(limits.pageSize + 1, readCursor(handleKey, cursor)?.handle ?? '');
  return toPage(rows, limits.pageSize, ({ handle }) => ({ handle }));
}

export async function listBlocked(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Person>> {
  const page = await pageByHandle(cursor, (...range) => selectBlocked(ctx.db, userId, ...range));
  return mapPage(page, (person) => presentPerson(ctx, person));
}

export async function listCloseFriends(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<Profile>> {
  const page = await pageByHandle(cursor, (...range) =>
    selectCloseFriends(ctx.db, userId, ...range),
  );
  return mapPage(page, (profile) => presentProfile(ctx, profile));
}
