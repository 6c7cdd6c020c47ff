import { limits, Refusal, type Page, type Post, type Reply } from '@meanwhile/contract';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import type { Viewer } from './fragments';
import { place } from './place';
import { presenterOf } from './present';
import { findPost, findReplies } from './readRepository';
import { viewerOf } from './viewer';

export async function showPost(ctx: Context, viewer: Viewer, id: string): Promise<Post> {
  const found = await findPost(ctx.db, viewer, id);
  if (!found) throw new Refusal('not_found');
  const present = await presenterOf(ctx, viewer.id, [found.post]);
  return present(found.post);
}

export async function getPost(ctx: Context, viewerId: string, id: string): Promise<Post> {
  return showPost(ctx, await viewerOf(ctx, viewerId), id);
}

export async function listReplies(
  ctx: Context,
  viewerId: string,
  id: string,
  cursor?: string,
): Promise<Page<Reply>> {
  const after = readCursor(place, cursor);
  const viewer = await viewerOf(ctx, viewerId);
  const [rows] = await Promise.all([
    findReplies(ctx.db, viewer, id, after),
    showPost(ctx, viewer, id),
  ]);
  const page = toPage(rows, limits.pageSize, (row) => row.place);
  const shown = page.items.flatMap(({ reply, answers }) => [reply, ...answers]);
  const present = await presenterOf(ctx, viewerId, shown);
  return mapPage(page, ({ reply, answers }) => ({
    ...present(reply),
    answers: answers.map(present),
  }));
}
