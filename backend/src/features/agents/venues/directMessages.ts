import { randomUUID } from 'node:crypto';
import { Refusal } from '@meanwhile/contract';
import { sql } from '../../../db/database';
import { appendMessages, type Submission } from '../../messages/append';
import { lockConversations } from '../../messages/conversations';
import { fromMessagesShownTo, isSent, lastSeqOf } from '../../messages/fragments';
import { closeness } from '../../people/fragments';
import type { Venue } from './venue';

export const directMessages: Venue = {
  isSwitchedOn: sql`agent.auto_dm`,
  isInAudience: () => sql`
    agent.answers = 'public' OR agent.answers <= ${closeness(sql`wait.owner_id`, sql`wait.person_id`)}`,
  turns: sql`SELECT message.* ${fromMessagesShownTo(sql`wait.owner_id`, sql`wait.thread_id`)} AND ${isSent}`,
  lastSeq: lastSeqOf(sql`wait.thread_id`),
  hourlyLimit: { replies: 30, per: 'thread', extraInCrisis: 1 },
  triesAgain: true,
  isPublic: false,
  isAnonymous: false,

  lock: (tx, threads) =>
    lockConversations(
      tx,
      threads.map(({ threadId }) => threadId),
    ),

  async store(ctx, tx, replies) {
    const messages = replies.map(({ wait, text }): Submission => ({
      clientId: randomUUID(),
      conversationId: wait.threadId,
      senderId: wait.ownerId,
      byAgent: true,
      kind: 'text',
      body: text,
    }));
    const { outcomes } = await appendMessages(ctx, tx, messages);
    return outcomes.map((outcome) => {
      if (outcome instanceof Refusal) throw outcome;
      return outcome.id;
    });
  },
};
