import { Refusal, type NewPost, type Post } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { onCommentWritten } from '../agents/replies/commentThreads';
import { share } from '../feeds/sharing';
import { scheduleExpiry } from '../stories/expiry';
import { holdUploads } from '../uploads/service';
import { requireMedia } from './mediaRules';
import { showPost } from './reading';
import { storeReply } from './replies';
import { claimClientId, insertPost, type Draft, type PostFacts } from './repository';
import { viewerOf } from './viewer';

const topLevel = { rootId: null, replyToId: null, addresseeId: null };

async function publish(ctx: Context, tx: Transaction, draft: Draft): Promise<PostFacts> {
  const post = await insertPost(tx, draft, topLevel, ctx.clock.now());
  if (post.type === 'post') await share(ctx, tx, post.authorId, post.id);
  if (post.expiresAt) await scheduleExpiry(tx, post.id, post.expiresAt);
  return post;
}

async function replyInPerson(
  ctx: Context,
  tx: Transaction,
  draft: Draft,
  replyToId: string,
): Promise<PostFacts> {
  const reply = await storeReply(ctx, tx, { ...draft, replyToId });
  await onCommentWritten(ctx, tx, reply);
  return reply;
}

export async function createPost(
  ctx: Context,
  authorId: string,
  { uploadIds, replyToId, ...content }: NewPost,
): Promise<Post> {
  const author = await viewerOf(ctx, authorId);
  if (content.ageRestricted && !author.isAdult) {
    throw new Refusal('adults_only', { field: 'ageRestricted' });
  }
  const { id } = await ctx.db.transaction(async (tx) => {
    const earlier = await claimClientId(tx, authorId, content.clientId);
    if (earlier) return earlier;

    const media = await requireMedia(tx, authorId, content.type, uploadIds);
    const draft = { ...content, authorId, media, byAgent: false };
    const post = await (replyToId
      ? replyInPerson(ctx, tx, draft, replyToId)
      : publish(ctx, tx, draft));
    const holds = uploadIds.map((uploadId) => ({ uploadId, holderId: post.id }));
    await holdUploads(tx, holds);
    return post;
  });
  return showPost(ctx, author, id);
}
