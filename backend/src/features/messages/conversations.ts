import {
  id,
  instant,
  limits,
  Refusal,
  type Conversation,
  type Page,
  type RouteRequest,
} from '@meanwhile/contract';
import { z } from 'zod';
import type { Queries } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import * as repository from './conversationRepository';
import { findConversation, findConversations, type StoredConversation } from './listRepository';
import { presentMessage } from './present';
import { advanceReadMark } from './readMarkRepository';

export {
  ensureAgentChat,
  ensureConversation,
  findReachability,
  lockConversations,
} from './conversationRepository';
export { countUnreadConversations } from './listRepository';

const listPosition = z.tuple([instant, id]);

function present(ctx: Context, stored: StoredConversation): Conversation {
  const lastMessage = stored.lastMessage && presentMessage(ctx, stored.lastMessage);
  return { ...stored, peer: presentPerson(ctx, stored.peer), lastMessage };
}

export async function requireMembership(
  db: Queries,
  userId: string,
  conversationId: string,
): Promise<repository.Membership> {
  const membership = await repository.findMembership(db, userId, conversationId);
  if (!membership) throw new Refusal('not_found');
  return membership;
}

export async function getConversation(
  ctx: Context,
  userId: string,
  conversationId: string,
): Promise<Conversation> {
  const stored = await findConversation(ctx.db, userId, conversationId);
  if (!stored) throw new Refusal('not_found');
  return present(ctx, stored);
}

export async function openConversation(
  ctx: Context,
  userId: string,
  peerId: string,
): Promise<Conversation> {
  if (peerId === userId) throw new Refusal('not_yourself');
  const peer = await repository.findReachability(ctx.db, userId, peerId);
  if (!peer || peer.isBlocked) throw new Refusal('not_found');
  return getConversation(ctx, userId, await repository.ensureConversation(ctx.db, userId, peerId));
}

export async function listConversations(
  ctx: Context,
  userId: string,
  { q, cursor }: RouteRequest<'listConversations'>['query'],
): Promise<Page<Conversation>> {
  const rows = await findConversations(ctx.db, userId, q, readCursor(listPosition, cursor));
  const page = toPage(rows, limits.pageSize, (row) => [row.lastMessageAt, row.id]);
  return mapPage(page, (row) => present(ctx, row));
}

export function markRead(
  ctx: Context,
  userId: string,
  conversationId: string,
  seq?: number,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const [{ peerId, isBlocked }, , mark] = await Promise.all([
      requireMembership(tx, userId, conversationId),
      repository.lockConversations(tx, [conversationId]),
      advanceReadMark(tx, userId, conversationId, seq),
    ]);
    if (!mark) return;
    const audience = isBlocked ? [userId] : [userId, peerId];
    tx.afterCommit(() =>
      ctx.live.tell(audience, 'message:read', { conversationId, userId, ...mark }),
    );
  });
}
