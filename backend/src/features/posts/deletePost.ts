import { Refusal } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { onPostsDeleted } from '../agents/replies/commentThreads';
import { endShares } from '../feeds/sharing';
import { postKinds } from '../notifications/kinds';
import { announceNotifications, withdrawNotifications } from '../notifications/notify';
import { releaseUploads } from '../uploads/service';
import { countRepliesAbove, lockPost, markDeleted, type PostFacts } from './repository';

/** Removes what `lockPost` gave, with all the replies under it. */
export async function removePost(ctx: Context, tx: Transaction, post: PostFacts): Promise<void> {
  const removed = await markDeleted(tx, post.id, ctx.clock.now());
  const ids = removed.map(({ id }) => id);
  await onPostsDeleted(ctx, tx, removed);
  await countRepliesAbove(tx, post, -removed.length);
  await endShares(tx, post.id);
  await releaseUploads(ctx, tx, ids);

  const told = ids.flatMap((subjectId) => postKinds.map((kind) => ({ kind, subjectId })));
  await withdrawNotifications(ctx, tx, told);
  // One notification stands for all of a person's replies, and shows for as long as any is visible.
  const addressees = removed.flatMap(({ addresseeId: userId }) => (userId ? { userId } : []));
  announceNotifications(ctx, tx, addressees);
}

export function deletePost(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const post = await lockPost(tx, userId, id, ctx.clock.now());
    if (post?.authorId !== userId) throw new Refusal(post?.isVisible ? 'not_yours' : 'not_found');
    await removePost(ctx, tx, post);
  });
}
