import { limits, Refusal, type Page, type Story } from '@meanwhile/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presenterOf } from '../posts/present';
import { getPost } from '../posts/service';
import { findRings, insertView, type RingPlace } from './repository';

const ringPlace: z.ZodType<RingPlace> = z.tuple([z.int(), z.int(), z.int()]);

export async function listStories(
  ctx: Context,
  readerId: string,
  cursor?: string,
): Promise<Page<Story>> {
  const rings = await findRings(ctx.db, readerId, ctx.clock.now(), readCursor(ringPlace, cursor));
  const { items, nextCursor } = toPage(rings, limits.pageSize, (ring) => ring.place);
  const stories = items.flatMap((ring) => ring.stories);
  const present = await presenterOf(
    ctx,
    readerId,
    stories.map(({ post }) => post),
  );
  return { items: stories.map(({ post, isSeen }) => ({ ...present(post), isSeen })), nextCursor };
}

export async function markStorySeen(ctx: Context, userId: string, storyId: string): Promise<void> {
  const { type } = await getPost(ctx, userId, storyId);
  if (type !== 'story') throw new Refusal('not_found');
  await insertView(ctx.db, userId, storyId);
}
