import { limits, type ListedPost, type Page, type RouteRequest } from '@meanwhile/contract';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import { requireVisible } from '../people/profiles';
import { place } from '../posts/place';
import { presenterOf } from '../posts/present';
import { viewerOf } from '../posts/service';
import { pageForYou } from './forYou';
import { findFollowing, findMadeBy, findSaved, findSharedBy, type Entry } from './listRepository';

async function present(
  ctx: Context,
  viewerId: string,
  page: Page<Omit<Entry, 'place'>>,
): Promise<Page<ListedPost>> {
  const presentPost = await presenterOf(
    ctx,
    viewerId,
    page.items.map(({ post }) => post),
  );
  return mapPage(page, ({ post, repostedBy }) =>
    Object.assign(presentPost(post), {
      repostOfId: repostedBy ? post.id : null,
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
    return present(ctx, readerId, await pageForYou(ctx, { readerId, pool: 'posts' }, cursor));
  }
  const before = readCursor(place, cursor);
  return present(
    ctx,
    readerId,
    byPlace(await findFollowing(ctx.db, readerId, ctx.clock.now(), before)),
  );
}

export async function listMoments(
  ctx: Context,
  readerId: string,
  cursor?: string,
): Promise<Page<ListedPost>> {
  return present(ctx, readerId, await pageForYou(ctx, { readerId, pool: 'moments' }, cursor));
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
  return present(ctx, viewerId, byPlace(entries));
}

export async function listSavedPosts(
  ctx: Context,
  readerId: string,
  cursor?: string,
): Promise<Page<ListedPost>> {
  const before = readCursor(place, cursor);
  return present(
    ctx,
    readerId,
    byPlace(await findSaved(ctx.db, readerId, ctx.clock.now(), before)),
  );
}
