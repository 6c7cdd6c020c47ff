import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../../db/database';
import type { Context } from '../../../server/context';
import { appendMessage } from '../../messages/append';
import { findBriefing } from '../replies/briefing';
import { findGreeting, markCopied, mayGreet, type Visit } from './repository';

/** Makes the greeting that a visitor saw on the profile the first message of their Agent Chat. */
export async function openWithGreeting(
  ctx: Context,
  tx: Transaction,
  visit: Visit,
  conversationId: string,
): Promise<void> {
  const now = ctx.clock.now();
  const [isAllowed, { today }] = await Promise.all([
    mayGreet(tx, visit, now),
    findBriefing(tx, visit, now),
  ]);
  const body = isAllowed && (await findGreeting(tx, visit, today))?.text;
  if (!body) return;

  const message = await appendMessage(ctx, tx, {
    clientId: randomUUID(),
    conversationId,
    senderId: visit.ownerId,
    byAgent: true,
    kind: 'text',
    body,
    isQuiet: true,
  });
  await markCopied(tx, visit, message.id);
}
