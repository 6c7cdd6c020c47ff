import type { Job } from '../../../jobs/worker';
import type { Context } from '../../../server/context';
import { releaseClientId } from '../../messages/messageRepository';
import { removeMessage } from '../../messages/remove';
import { findOutcome } from './repository';

const withdrawalsAtOnce = 4;

/** Takes back a question that went unanswered, so that sending it again starts afresh. */
export function withdrawQuestion(ctx: Context, questionId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const outcome = await findOutcome(tx, questionId);
    if (!outcome) return;
    const { threadId: conversationId, ownerId, personId } = outcome;
    await removeMessage(ctx, tx, { id: questionId, conversationId }, [ownerId, personId]);
    await releaseClientId(tx, questionId);
  });
}

/** A job, since a pause or a block holds the agent's lock and must not wait for a conversation's. */
export const withdrawalJob: Job = {
  kind: 'question_withdrawal',
  concurrency: () => withdrawalsAtOnce,
  run: (ctx, timer) => withdrawQuestion(ctx, timer.subjectId),
};
