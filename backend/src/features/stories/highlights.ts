import { Refusal, type Post } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { lockPost } from '../posts/repository';
import { getPost } from '../posts/service';
import { scheduleExpiry } from './expiry';
import { saveHighlight } from './repository';

export async function setHighlight(
  ctx: Context,
  userId: string,
  id: string,
  isHighlight: boolean,
): Promise<Post> {
  // Read first, because an expired story is gone as soon as it is no highlight.
  const story = await getPost(ctx, userId, id);
  const { authorId, expiresAt } = story;
  if (authorId !== userId) throw new Refusal('not_yours');
  if (!expiresAt) throw new Refusal('highlight_not_story', { field: 'isHighlight' });

  await ctx.db.transaction(async (tx) => {
    const locked = await lockPost(tx, userId, id, ctx.clock.now());
    if (!locked?.isVisible) throw new Refusal('not_found');
    await saveHighlight(tx, id, isHighlight);
    if (!isHighlight) await scheduleExpiry(tx, id, expiresAt);
  });
  return { ...story, isHighlight };
}
