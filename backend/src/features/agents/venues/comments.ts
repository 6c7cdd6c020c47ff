import { sql } from '../../../db/database';
import { hasReported } from '../../moderation/fragments';
import { isMeantFor, visibleTo } from '../../posts/fragments';
import { storeReply } from '../../posts/replies';
import { lockRoot } from '../../posts/repository';
import { lockHourlyLimits } from '../replies/locks';
import type { Venue } from './venue';

const owner = sql`wait.owner_id`;
const person = sql`wait.person_id`;

const fromThread = sql`
  FROM posts comment WHERE (comment.id = wait.thread_id OR comment.reply_to_id = wait.thread_id)`;

/** A reply is read by all who read the thread, so it must not draw on a comment meant for fewer. */
const isForWholeThread = sql`(
  comment.id = wait.thread_id
  OR (comment.audience = 'public' AND comment.hidden_from = '{}' AND NOT comment.age_restricted))`;

const turns = sql`
  SELECT id, position AS seq, author_id AS sender_id, by_agent, text AS body, NULL AS transcript,
    coalesce(media -> 0 ->> 'kind', 'text') AS kind
  ${fromThread} AND deleted_at IS NULL AND ${isForWholeThread}
  AND NOT ${hasReported(owner, sql`comment.id`)} AND (
    author_id IN (${owner}, ${person})
    OR (${isMeantFor(owner, 'comment')} AND ${isMeantFor(person, 'comment')}))`;

/** A thread is a top-level comment on the owner's post, with its answers. */
export const comments: Venue = {
  isSwitchedOn: sql`agent.auto_comment`,
  isInAudience: (now) => sql`(
    SELECT ${visibleTo(owner, 'head', now)} AND ${visibleTo(person, 'head', now)} AND ${isForWholeThread}
    FROM posts head, posts comment WHERE head.id = wait.thread_id AND comment.id = wait.source_id)`,
  turns,
  lastSeq: sql`(SELECT max(comment.position) ${fromThread})`,
  postId: sql`(SELECT root_id FROM posts WHERE id = wait.thread_id)`,
  setting: sql`(
    SELECT json_build_object('kind', 'comment', 'post', post.text)
    FROM posts head JOIN posts post ON post.id = head.root_id WHERE head.id = wait.thread_id)`,
  hourlyLimit: { replies: 20, per: 'agent', extraInCrisis: 0 },
  triesAgain: true,
  isPublic: true,
  isAnonymous: false,

  lock: (tx, threads) =>
    Promise.all([
      ...threads.map(({ threadId }) => lockRoot(tx, threadId)),
      lockHourlyLimits(tx, threads),
    ]),

  async store(ctx, tx, replies) {
    const ids: string[] = [];
    for (const { wait, text } of replies) {
      // Addressed to the person's own comment, so that they are the one who is told.
      const { id: replyToId } = await tx.one<{ id: string }>(sql`
        SELECT turn.id FROM agent_waits wait, LATERAL (${turns}) turn
        WHERE wait.id = ${wait.id} AND turn.sender_id = ${person} LIMIT 1`);
      const reply = { authorId: wait.ownerId, byAgent: true, text, replyToId };
      ids.push((await storeReply(ctx, tx, reply)).id);
    }
    return ids;
  },
};
