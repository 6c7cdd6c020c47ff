import { randomUUID } from 'node:crypto';
import { Refusal, type Message } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { queueMessagePushes } from '../notifications/push/queue';
import { holdUploads } from '../uploads/service';
import { findAttachments } from './attachments';
import { lockConversations } from './conversationRepository';
import { findAdmissions, insertMessages, type NewMessage } from './messageRepository';
import { presentMessage, type StoredMessage } from './present';

export interface Submission extends NewMessage {
  uploadId?: string;
  /** The socket that gets an acknowledgement, and so needs no event. */
  socketId?: string;
  /** Its fee and its wait are stored with it. Nothing else from a visitor reaches a Digital Self in Agent Chat. */
  asksAgent?: boolean;
  /** It raises no push. */
  isQuiet?: boolean;
}

export interface Delivery {
  message: Message;
  recipientId: string;
  isAgentChat: boolean;
  /** Sent by itself, it would neither start nor end anything for either Digital Self. */
  onlyJoinsWait: boolean;
  isQuiet?: boolean;
}

interface Appended {
  /** One for each submission, in order. */
  outcomes: (Message | Refusal)[];
  /** Only what is new: neither refused nor repeated. */
  deliveries: Delivery[];
}

function toStored(
  sent: NewMessage,
  { seq, createdAt, media, lang }: Pick<StoredMessage, 'seq' | 'createdAt' | 'media' | 'lang'>,
): StoredMessage {
  return {
    id: randomUUID(),
    clientId: sent.clientId,
    conversationId: sent.conversationId,
    seq,
    senderId: sent.senderId,
    byAgent: sent.byAgent,
    kind: sent.kind,
    body: sent.body ?? '',
    media,
    waveform: sent.waveform ?? null,
    lat: sent.lat ?? null,
    lng: sent.lng ?? null,
    lang: sent.body && !sent.byAgent ? lang : null,
    call: sent.call ?? null,
    gift: sent.gift ?? null,
    createdAt,
  };
}

/** The one way into a conversation, for people, agents, calls and gifts alike. A refusal fails no other message. */
export async function appendMessages(
  ctx: Context,
  tx: Transaction,
  submissions: Submission[],
): Promise<Appended> {
  const [lastSeqs, admissions, attachments] = await Promise.all([
    lockConversations(
      tx,
      submissions.map(({ conversationId }) => conversationId),
    ),
    findAdmissions(tx, submissions),
    findAttachments(tx, submissions),
  ]);
  const createdAt = ctx.clock.now().toISOString();
  const accepted = new Map<string, Delivery>();
  const rows: StoredMessage[] = [];
  const holds: { holderId: string; uploadId: string }[] = [];

  const outcomes = submissions.map((sent, index) => {
    const admission = admissions[index];
    if (admission?.earlier) return presentMessage(ctx, admission.earlier);
    const identity = sent.senderId + sent.clientId;
    const earlierInBatch = accepted.get(identity);
    if (earlierInBatch) return earlierInBatch.message;
    if (!admission?.recipientId) return new Refusal('not_found');
    if (admission.isBlocked) return new Refusal('blocked');
    if (admission.reachesAgent && !sent.asksAgent && !sent.gift)
      return new Refusal('agent_chat_only');
    const media = attachments.get(sent) ?? null;
    if (media instanceof Refusal) return media;

    const { recipientId, lang, isAgentChat, onlyJoinsWait } = admission;
    const seq = (lastSeqs.get(sent.conversationId) ?? 0) + 1;
    const row = toStored(sent, { seq, createdAt, media, lang });
    const message = presentMessage(ctx, row);
    lastSeqs.set(sent.conversationId, seq);
    accepted.set(identity, {
      message,
      recipientId,
      isAgentChat,
      onlyJoinsWait,
      isQuiet: sent.isQuiet,
    });
    rows.push(row);
    if (sent.uploadId) holds.push({ holderId: row.id, uploadId: sent.uploadId });
    tx.afterCommit(() =>
      ctx.live.tell([recipientId, sent.senderId], 'message:new', message, sent.socketId),
    );
    return message;
  });

  const deliveries = [...accepted.values()];
  insertMessages(tx, rows);
  queueMessagePushes(
    ctx,
    tx,
    deliveries.filter(({ isQuiet }) => !isQuiet),
  );
  await holdUploads(tx, holds);
  return { outcomes, deliveries };
}

/** For one message, whose refusal fails the transaction. */
export async function appendMessage(
  ctx: Context,
  tx: Transaction,
  submission: Submission,
): Promise<Message> {
  const { outcomes, deliveries } = await appendMessages(ctx, tx, [submission]);
  if (!deliveries[0]) throw outcomes[0];
  return deliveries[0].message;
}
