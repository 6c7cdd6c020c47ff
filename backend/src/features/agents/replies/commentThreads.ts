import { Refusal, type CommentThread, type RouteAnswer } from '@meanwhile/contract';
import { sql, type Queries, type Sql, type Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import type { PostFacts, ReplyFacts } from '../../posts/repository';
import { clearNeedsYou } from './needsYou';
import { selectThreads, threadStateColumns, type Thread } from './threadState';
import { onPeopleWrote, onWordsDeleted } from './triggers';

/** Selects a `Thread` for each top-level comment, aliased `head`, that matches. */
function selectCommentThreads(which: Sql): Sql {
  return sql`
    SELECT post.author_id AS owner_id, head.id AS thread_id
    FROM posts head JOIN posts post ON post.id = head.reply_to_id AND post.root_id IS NULL
    WHERE ${which}`;
}

function findThreadsOf(db: Queries, replies: PostFacts[]): Promise<Thread[]> {
  const ids = replies.flatMap(({ id, replyToId }) => [id, replyToId]);
  return db.rows(selectCommentThreads(sql`head.id = ANY (${ids})`));
}

/** For what a person wrote, and never for an agent's reply. */
export async function onCommentWritten(
  ctx: Context,
  tx: Transaction,
  comment: ReplyFacts,
): Promise<void> {
  const { id: sourceId, authorId: personId, position: firstSeq } = comment;
  const threads = await findThreadsOf(tx, [comment]);
  const own = threads.filter(({ ownerId }) => ownerId === personId);
  const waits = threads
    .filter(({ ownerId }) => ownerId !== personId)
    .map((thread) => ({ ...thread, personId, sourceId, firstSeq }));
  await onPeopleWrote(ctx, tx, 'comment', own, waits);
}

export async function onPostsDeleted(
  ctx: Context,
  tx: Transaction,
  deleted: PostFacts[],
): Promise<void> {
  const threads = await findThreadsOf(tx, deleted);
  if (threads.length === 0) return;
  const ownerIds = [...new Set(threads.map(({ ownerId }) => ownerId))];
  const inThreads = sql`wait.thread_id = ANY (${threads.map(({ threadId }) => threadId)})`;
  await onWordsDeleted(ctx, tx, 'comment', ownerIds, inThreads);

  const deletedIds = new Set(deleted.map(({ id }) => id));
  const gone = threads.filter(({ threadId }) => deletedIds.has(threadId));
  await clearNeedsYou(ctx, tx, selectThreads(gone));
}

export async function requireCommentThread(
  ctx: Context,
  ownerId: string,
  commentId: string,
): Promise<Thread> {
  const thread = await ctx.db.first<Thread>(
    selectCommentThreads(
      sql`head.id = ${commentId} AND head.deleted_at IS NULL AND post.author_id = ${ownerId}`,
    ),
  );
  if (!thread) throw new Refusal('not_found');
  return thread;
}

/** There are none under someone else's post. */
export async function listCommentThreads(
  ctx: Context,
  ownerId: string,
  postId: string,
): Promise<RouteAnswer<'listCommentThreads'>> {
  const haveState = sql`ARRAY(
    SELECT thread_id FROM agent_waits WHERE owner_id = ${ownerId} AND trigger = 'comment'
    UNION SELECT thread_id FROM agent_actions WHERE owner_id = ${ownerId} AND trigger = 'comment' AND needs_you
    UNION SELECT thread_id FROM takeovers WHERE owner_id = ${ownerId})`;
  const underPost = sql`
    head.id = known.id AND post.id = ${postId} AND post.author_id = ${ownerId} AND head.deleted_at IS NULL`;
  const threads = await ctx.db.rows<CommentThread>(sql`
    SELECT thread_id, ${threadStateColumns(sql`thread.owner_id`, sql`thread.thread_id`)}
    FROM unnest(${haveState}) known (id), LATERAL (${selectCommentThreads(underPost)} LIMIT 1) thread`);
  return { threads };
}
