import { limits, Refusal, type MessagePage, type RouteRequest } from '@meanwhile/contract';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { requireMembership } from './conversations';
import { findDeletedSince, findMessagePlace, findMessages } from './messageRepository';
import { presentMessage } from './present';

const historyPosition = z.tuple([z.enum(['older', 'newer']), z.int32()]);

export async function listMessages(
  ctx: Context,
  userId: string,
  conversationId: string,
  { after, cursor }: RouteRequest<'listMessages'>['query'],
): Promise<MessagePage> {
  const { db } = ctx;
  await requireMembership(db, userId, conversationId);
  const lastSeen = after ? await findMessagePlace(db, after) : undefined;
  if (after && lastSeen?.conversationId !== conversationId) throw new Refusal('not_found');

  const [direction, seq] = readCursor(historyPosition, cursor) ?? [
    lastSeen ? 'newer' : 'older',
    lastSeen?.seq,
  ];
  const rows = await findMessages(db, userId, conversationId, direction, seq);
  const { items, nextCursor } = toPage(rows, limits.messagePageSize, (row) => [direction, row.seq]);
  const messages = items.map((stored) => presentMessage(ctx, stored));
  return {
    items: direction === 'older' ? messages.reverse() : messages,
    nextCursor,
    deletedIds: lastSeen ? await findDeletedSince(db, userId, lastSeen) : [],
  };
}
