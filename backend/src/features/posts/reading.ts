import { limits, Refusal, type Page, type Post, type Reply } from '@meanwhile/contract';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { isAdult } from '../accounts/age';
import { getUser } from '../accounts/repository';
import type { Viewer } from './fragments';
import { place } from './place';
import { presentPost } from './present';
import { findPost, findReplies } from './readRepository';

export async function viewerOf(ctx: Context, id: string): Promise<Viewer> {
  const now = ctx.clock.now();
  return { id, now, isAdult: isAdult(now, await getUser(ctx.db, id)) };
}

export async function showPost(ctx: Context, viewer: Viewer, id: string): Promise<Post> {
  const found = await findPost(ctx.db, viewer, id);
  if (!found) throw new Refusal('not_found');
  return presentPost(ctx, found.post);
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
  return mapPage(page, ({ reply, answers }) => ({
    ...presentPost(ctx, reply),
    answers: answers.map((answer) => presentPost(ctx, answer)),
  }));
}
