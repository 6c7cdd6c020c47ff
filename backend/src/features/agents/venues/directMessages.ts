import { randomUUID } from 'node:crypto';
import { sql } from '../../../db/database';
import { appendMessage } from '../../messages/append';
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

  lock: (tx, { threadId }) => lockConversations(tx, [threadId]),

  async store(ctx, tx, { ownerId, threadId }, body) {
    const reply = await appendMessage(ctx, tx, {
      clientId: randomUUID(),
      conversationId: threadId,
      senderId: ownerId,
      byAgent: true,
      kind: 'text',
      body,
    });
    return reply.id;
  },
};
