import { limits, type ListedPost, type Page, type RouteRequest } from '@meanwhile/contract';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import { requireVisible } from '../people/profiles';
import { place } from '../posts/place';
import { presentPost } from '../posts/present';
import { viewerOf } from '../posts/service';
import { pageForYou } from './forYou';
import { findFollowing, findMadeBy, findSaved, findSharedBy, type Entry } from './listRepository';

function present(ctx: Context, page: Page<Omit<Entry, 'place'>>): Page<ListedPost> {
  return mapPage(page, ({ post, repostedBy }) =>
    Object.assign(presentPost(ctx, post), {
      repostedBy: repostedBy ? presentPerson(ctx, repostedBy) : null,
    }),
  );
}

function byPlace(entries: Entry[]): Page<Entry> {
  return toPage(entries, limits.pageSize, (entry) => entry.place);
}

export async function getFeed(
  ctx: Context,
  readerId: string,
  { tab, cursor }: RouteRequest<'getFeed'>['query'],
): Promise<Page<ListedPost>> {
  if (tab === 'forYou') {
    return present(ctx, await pageForYou(ctx, { readerId, pool: 'posts' }, cursor));
  }
  const before = readCursor(place, cursor);
  return present(ctx, byPlace(await findFollowing(ctx.db, readerId, ctx.clock.now(), before)));
}

export async function listMoments(
  ctx: Context,
  readerId: string,
  cursor?: string,
): Promise<Page<ListedPost>> {
  return present(ctx, await pageForYou(ctx, { readerId, pool: 'moments' }, cursor));
}

export async function listUserPosts(
  ctx: Context,
  viewerId: string,
  personId: string,
  { tab, cursor }: RouteRequest<'listUserPosts'>['query'],
): Promise<Page<ListedPost>> {
  const before = readCursor(place, cursor);
  const [viewer] = await Promise.all([
    viewerOf(ctx, viewerId),
    requireVisible(ctx.db, viewerId, personId),
  ]);
  const entries = await (tab === 'posts'
    ? findSharedBy(ctx.db, viewer, personId, before)
    : findMadeBy(ctx.db, viewer, personId, tab, before));
  return present(ctx, byPlace(entries));
}

export async function listSavedPosts(
  ctx: Context,
  readerId: string,
  cursor?: string,
): Promise<Page<ListedPost>> {
  const before = readCursor(place, cursor);
  return present(ctx, byPlace(await findSaved(ctx.db, readerId, ctx.clock.now(), before)));
}
