import { randomUUID } from 'node:crypto';
import { Refusal } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { notify } from '../notifications/notify';
import { screenReply } from './replyCountRepository';
import { countRepliesAbove, insertPost, lockPost, type Draft, type ReplyFacts } from './repository';

type NewReply = Pick<Draft, 'authorId' | 'text' | 'byAgent'> &
  Partial<Draft> & { replyToId: string };

/** An answer to an answer joins the thread of the same top-level reply. */
export async function storeReply(
  ctx: Context,
  tx: Transaction,
  { replyToId, ...given }: NewReply,
): Promise<ReplyFacts> {
  const answered = await lockPost(tx, given.authorId, replyToId, ctx.clock.now());
  if (!answered?.isVisible) throw new Refusal('not_found');

  const draft: Draft = {
    clientId: randomUUID(),
    media: [],
    audience: 'public',
    hiddenFrom: [],
    ageRestricted: false,
    isHighlight: false,
    musicTrackId: null,
    edits: null,
    ...given,
    type: 'post',
  };
  const threadId = answered.replyToId === answered.rootId ? null : answered.replyToId;
  const where = {
    rootId: answered.rootId ?? answered.id,
    replyToId: threadId ?? answered.id,
    addresseeId: answered.authorId,
  };
  const reply = await insertPost(tx, draft, where, ctx.clock.now());
  await countRepliesAbove(tx, reply, +1);
  const isNarrowed =
    draft.audience !== 'public' || draft.hiddenFrom.length > 0 || draft.ageRestricted;
  if (isNarrowed) await screenReply(tx, reply);
  await notify(ctx, tx, [
    {
      userId: reply.addresseeId,
      kind: reply.byAgent ? 'agent_reply' : 'reply',
      actorId: reply.authorId,
      subjectId: reply.rootId,
    },
  ]);
  return reply;
}
