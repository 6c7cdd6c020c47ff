import {
  limits,
  type FollowList,
  type Page,
  type Profile,
  type Suggestion,
} from '@meanwhile/contract';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { followKey, selectFollows, selectSuggestions } from './followRepository';
import { presentProfile, requireVisible } from './profiles';

export async function listFollows(
  ctx: Context,
  viewerId: string,
  ownerId: string,
  list: FollowList,
  cursor?: string,
): Promise<Page<Profile>> {
  const after = readCursor(followKey, cursor);
  await requireVisible(ctx.db, viewerId, ownerId);
  const rows = await selectFollows(ctx.db, viewerId, { ownerId, list }, limits.pageSize + 1, after);
  const page = toPage(rows, limits.pageSize, ({ followedAt, id }) => ({ followedAt, id }));
  return mapPage(page, (profile) => presentProfile(ctx, profile));
}

export async function suggestPeople(ctx: Context, viewerId: string): Promise<Page<Suggestion>> {
  const rows = await selectSuggestions(ctx.db, viewerId, limits.pageSize, ctx.clock.now());
  return {
    items: rows.map((row) => ({ ...presentProfile(ctx, row), sharedFollows: row.sharedFollows })),
    nextCursor: null,
  };
}
