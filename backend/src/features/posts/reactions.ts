import { Refusal, type ReactionKind } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { share, unshare } from '../feeds/sharing';
import { notify, withdrawNotifications, type NewNotification } from '../notifications/notify';
import { deleteHidden, deleteReaction, insertHidden, insertReaction } from './reactionRepository';
import { getPost } from './reading';
import { lockPost, type PostFacts } from './repository';

function newsOf(actorId: string, post: PostFacts, reaction: ReactionKind): NewNotification[] {
  if (reaction === 'save') return [];
  const kind = post.rootId ? 'reply_like' : reaction;
  return [{ userId: post.authorId, kind, actorId, subjectId: post.id }];
}

/** A post is in its author's Flow from the start. A Moment gets there only by a repost. */
function isSharedByPosting(userId: string, post: PostFacts): boolean {
  return post.type === 'post' && post.authorId === userId;
}

export function react(
  ctx: Context,
  userId: string,
  postId: string,
  kind: ReactionKind,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const post = await lockPost(tx, userId, postId, ctx.clock.now());
    if (!post?.isVisible) throw new Refusal('not_found');
    if (post.type === 'story' && kind !== 'like') throw new Refusal('story_not_kept');
    if (kind === 'repost' && (post.audience !== 'public' || post.rootId)) {
      throw new Refusal('repost_not_public');
    }
    if (!(await insertReaction(tx, { userId, postId, kind }, ctx.clock.now()))) return;
    if (kind === 'repost' && !isSharedByPosting(userId, post)) await share(ctx, tx, userId, postId);
    await notify(ctx, tx, newsOf(userId, post, kind));
  });
}

/** A reaction can be taken back even when its post is no longer visible. */
export function unreact(
  ctx: Context,
  userId: string,
  postId: string,
  kind: ReactionKind,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [post, hadReacted] = await Promise.all([
      lockPost(tx, userId, postId, ctx.clock.now()),
      deleteReaction(tx, { userId, postId, kind }),
    ]);
    if (!post || !(post.isVisible || hadReacted)) throw new Refusal('not_found');
    if (!hadReacted) return;
    if (kind === 'repost' && !isSharedByPosting(userId, post)) await unshare(tx, userId, postId);
    await withdrawNotifications(ctx, tx, newsOf(userId, post, kind));
  });
}

export async function hidePost(ctx: Context, userId: string, postId: string): Promise<void> {
  await getPost(ctx, userId, postId);
  await insertHidden(ctx.db, userId, postId);
}

export function unhidePost(ctx: Context, userId: string, postId: string): Promise<void> {
  return deleteHidden(ctx.db, userId, postId);
}
