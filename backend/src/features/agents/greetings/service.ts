import { setTimeout as pause } from 'node:timers/promises';
import { Refusal, type RouteAnswer } from '@meanwhile/contract';
import { minute, second, shifted } from '../../../adapters/clock';
import type { Context } from '../../../server/context';
import { deleteMessage } from '../../messages/deleteMessage';
import { findBriefing } from '../replies/briefing';
import { lockAgents } from '../replies/locks';
import { insertWaits } from '../replies/waitRepository';
import * as repository from './repository';

const retryAfterMs = minute;
const lookEveryMs = 150;
/** A slower greeting is still stored, and is there at the next visit. */
const patienceMs = 12 * second;

function startGreeting(ctx: Context, visit: repository.Visit, today: string): Promise<void> {
  const now = ctx.clock.now();
  return ctx.db.transaction(async (tx) => {
    const [, greeting] = await Promise.all([
      repository.retireSpentGreeting(tx, visit, today, shifted(now, -retryAfterMs)),
      repository.insertGreeting(tx, visit, now),
    ]);
    if (!greeting) return;
    const wait = { ...visit, threadId: greeting.id, sourceId: greeting.id, firstSeq: 0 };
    await Promise.all([
      lockAgents(tx, [visit.ownerId], 'act'),
      insertWaits(tx, 'profile_visit', [wait], now),
    ]);
    tx.afterCommit(ctx.wakeWorker);
  });
}

/** Any server may be the one that writes it, so this watches the database. */
async function awaitGreeting(
  ctx: Context,
  visit: repository.Visit,
  today: string,
): Promise<string | null> {
  const patience = AbortSignal.timeout(patienceMs);
  while (!patience.aborted) {
    const greeting = await repository.findGreeting(ctx.db, visit, today);
    if (!greeting?.isBeingWritten) return greeting?.text ?? null;
    await pause(lookEveryMs);
  }
  return null;
}

export async function greet(ctx: Context, visit: repository.Visit): Promise<RouteAnswer<'greet'>> {
  if (!(await repository.mayGreet(ctx.db, visit, ctx.clock.now()))) return { text: null };
  await ctx.rateLimiter.spend('greetings', visit.personId);
  const { today } = await findBriefing(ctx.db, visit, ctx.clock.now());
  await startGreeting(ctx, visit, today);
  return { text: await awaitGreeting(ctx, visit, today) };
}

export async function deleteGreeting(ctx: Context, ownerId: string, id: string): Promise<void> {
  const erased = await repository.eraseGreeting(ctx.db, ownerId, id);
  if (!erased) throw new Refusal('not_found');
  if (erased.messageId) await deleteMessage(ctx, ownerId, erased.messageId);
  ctx.live.tell([ownerId], 'activity:changed', {});
}
