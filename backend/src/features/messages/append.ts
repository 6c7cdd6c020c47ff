import { randomUUID } from 'node:crypto';
import { Refusal, type Message } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { queueMessagePushes } from '../notifications/push/queue';
import { lockConversations } from './conversationRepository';
import { findAdmissions, insertMessages, type NewMessage } from './messageRepository';

export interface Submission extends NewMessage {
  /** The socket that gets an acknowledgement, and so needs no event. */
  socketId?: string;
}

export interface Delivery {
  message: Message;
  recipientId: string;
}

export interface Appended {
  /** One for each submission, in order. */
  outcomes: (Message | Refusal)[];
  /** Only what is new: neither refused nor repeated. */
  deliveries: Delivery[];
}

/** The one way into a conversation, for people and agents alike. A refusal fails no other message. */
export async function appendMessages(
  ctx: Context,
  tx: Transaction,
  submissions: Submission[],
): Promise<Appended> {
  const [lastSeqs, admissions] = await Promise.all([
    lockConversations(
      tx,
      submissions.map(({ conversationId }) => conversationId),
    ),
    findAdmissions(tx, submissions),
  ]);
  const createdAt = ctx.clock.now().toISOString();
  const accepted = new Map<string, Delivery>();

  const outcomes = submissions.map(({ socketId, ...sent }, index) => {
    const admission = admissions[index];
    const identity = sent.senderId + sent.clientId;
    const earlier = admission?.earlier ?? accepted.get(identity)?.message;
    if (earlier) return earlier;
    if (!admission?.recipientId) return new Refusal('not_found');
    if (admission.isBlocked) return new Refusal('blocked');

    const { recipientId } = admission;
    const seq = (lastSeqs.get(sent.conversationId) ?? 0) + 1;
    const message = { id: randomUUID(), seq, createdAt, ...sent };
    lastSeqs.set(sent.conversationId, seq);
    accepted.set(identity, { message, recipientId });
    tx.afterCommit(() =>
      ctx.live.tell([recipientId, sent.senderId], 'message:new', message, socketId),
    );
    return message;
  });

  const deliveries = [...accepted.values()];
  await Promise.all([
    insertMessages(
      tx,
      deliveries.map(({ message }) => message),
    ),
    queueMessagePushes(ctx, tx, deliveries),
  ]);
  return { outcomes, deliveries };
}
