import { randomUUID } from 'node:crypto';
import {
  Refusal,
  type AgentDetails,
  type AgentExchange,
  type AgentQuestion,
  type Gift,
  type HubAgent,
  type Message,
} from '@meanwhile/contract';
import type { Queries, Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { asksForHelp, startPaidWait } from '../agents/chats/asking';
import { awaitReply } from '../agents/chats/awaitReply';
import { openWithGreeting } from '../agents/greetings/openChat';
import { lockAgents } from '../agents/replies/locks';
import { readUploadText } from '../documents/service';
import { appendMessage } from '../messages/append';
import { ensureAgentChat, lockConversations } from '../messages/conversations';
import { saveDocument } from '../messages/documents';
import { findSentBefore } from '../messages/messageRepository';
import { presentMessage } from '../messages/present';
import { getAgentDetails } from './service';

/** What the first request with this `clientId` stored, if this is not the first. */
async function findRepeated(
  ctx: Context,
  db: Queries,
  sent: { senderId: string; clientId: string },
  agentId: string,
): Promise<Message | undefined> {
  const earlier = await findSentBefore(db, sent);
  if (!earlier) return undefined;
  if (earlier.agentId === agentId) return presentMessage(ctx, earlier.message);
  const message = 'clientId: already used for another message.';
  throw new Refusal('invalid_value', { field: 'clientId', message });
}

function feeFor(agent: AgentDetails, { body, price }: AgentQuestion): number {
  if (!agent.isAvailable) throw new Refusal('agent_paused');
  if (agent.ownerAnswers || asksForHelp(body)) return 0;
  if (agent.pricePerMessageCredits > price) throw new Refusal('price_raised');
  return agent.pricePerMessageCredits;
}

/** Locks the visitor's Agent Chat. A new one starts with the greeting that they saw. */
async function enterChat(
  ctx: Context,
  tx: Transaction,
  agent: { agentId: string; ownerId: string },
  personId: string,
): Promise<string> {
  const { ownerId } = agent;
  const conversationId = await ensureAgentChat(tx, agent, personId);
  const [lastSeqs] = await Promise.all([
    lockConversations(tx, [conversationId]),
    lockAgents(tx, [ownerId], 'act'),
  ]);
  if (lastSeqs.get(conversationId) === 0) {
    await openWithGreeting(ctx, tx, { ownerId, personId }, conversationId);
  }
  return conversationId;
}

/** The line starts no reply, and raises no push beside that of the gift's notification. */
export async function showGiftInChat(ctx: Context, tx: Transaction, gift: Gift): Promise<void> {
  const { targetId: agentId, ownerId, senderId, giftType } = gift;
  await appendMessage(ctx, tx, {
    clientId: randomUUID(),
    conversationId: await enterChat(ctx, tx, { agentId, ownerId }, senderId),
    senderId,
    byAgent: false,
    kind: 'gift',
    gift: giftType,
    isQuiet: true,
  });
}

/** Stores a visitor's message, its fee and its wait together, or none of them. */
export async function askAgent(
  ctx: Context,
  senderId: string,
  { id: agentId, owner: { id: ownerId } }: HubAgent,
  question: AgentQuestion,
): Promise<Message> {
  const { clientId, body, uploadId } = question;
  const known = await findRepeated(ctx, ctx.db, { senderId, clientId }, agentId);
  if (known) return known;
  await ctx.rateLimiter.spend('questions', senderId);
  const document = uploadId && (await readUploadText(ctx, senderId, uploadId));

  return ctx.db.transaction(async (tx) => {
    const conversationId = await enterChat(ctx, tx, { agentId, ownerId }, senderId);
    const [repeated, agent] = await Promise.all([
      findRepeated(ctx, tx, { senderId, clientId }, agentId),
      getAgentDetails(ctx, senderId, agentId, tx),
    ]);
    if (repeated) return repeated;
    const credits = feeFor(agent, question);

    const asksAgent = !agent.ownerAnswers;
    const kind = uploadId ? 'file' : 'text';
    const sent = { clientId, conversationId, senderId, kind, body, uploadId } as const;
    const message = await appendMessage(ctx, tx, {
      ...sent,
      byAgent: false,
      asksAgent,
      isQuiet: asksAgent,
    });
    if (document) await saveDocument(tx, message.id, document);
    if (asksAgent) await startPaidWait(ctx, tx, message, { ownerId, credits });
    return message;
  });
}

export async function chatWithAgent(
  ctx: Context,
  visitorId: string,
  agentId: string,
  question: AgentQuestion,
): Promise<AgentExchange> {
  const agent = await getAgentDetails(ctx, visitorId, agentId);
  if (agent.owner.id === visitorId) throw new Refusal('not_yourself');
  const message = await askAgent(ctx, visitorId, agent, question);
  return { message, reply: await awaitReply(ctx, agent.owner.id, message) };
}
