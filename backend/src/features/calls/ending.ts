import { randomUUID } from 'node:crypto';
import { second } from '../../adapters/clock';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import { appendMessages } from '../messages/append';
import { notify } from '../notifications/notify';
import { partiesOf, presentCall } from './present';
import {
  findOpenCalls,
  lockCall,
  lockPeople,
  markEnded,
  type Ending,
  type StoredCall,
} from './repository';

function secondsTalked({ answeredAt, endedAt }: StoredCall): number {
  if (!answeredAt || !endedAt) return 0;
  return Math.round((Date.parse(endedAt) - Date.parse(answeredAt)) / second);
}

/** Writes the line in the chat, which a block refuses like any other message. */
export async function recordCall(
  ctx: Context,
  tx: Transaction,
  call: StoredCall,
  state: Ending,
): Promise<void> {
  const { conversationId, callerId, mode } = call;
  await appendMessages(ctx, tx, [
    {
      clientId: randomUUID(),
      conversationId,
      senderId: callerId,
      byAgent: false,
      kind: 'call',
      body: '',
      call: { mode, state, durationSec: secondsTalked(call) },
    },
  ]);
  if (state !== 'missed') return;
  await notify(ctx, tx, [
    { kind: 'missed_call', userId: call.calleeId, actorId: callerId, subjectId: conversationId },
  ]);
}

/** Every ending comes through here, holding the call's lock. */
export async function finishCall(
  ctx: Context,
  tx: Transaction,
  callId: string,
  state: Ending,
  at = ctx.clock.now(),
): Promise<StoredCall> {
  const call = await markEnded(tx, callId, state, at);
  tx.afterCommit(() => ctx.live.tell(partiesOf(call), 'call:end', presentCall(ctx, call)));
  await recordCall(ctx, tx, call, state);
  return call;
}

/** How a call ends unless the callee turns it down. */
export function endingOf({ state }: StoredCall): Ending {
  return state === 'ringing' ? 'missed' : 'ended';
}

/** Call it holding the lock on this person's account. */
export async function endCallOf(ctx: Context, tx: Transaction, userId: string): Promise<void> {
  const [open] = await findOpenCalls(tx, [userId]);
  const call = open && (await lockCall(tx, open.id));
  if (call && !call.endedAt) await finishCall(ctx, tx, call.id, endingOf(call));
}

export function endCallBetween(ctx: Context, userId: string, otherId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockPeople(tx, [userId, otherId]);
    const [open] = await findOpenCalls(tx, [userId]);
    if (open && partiesOf(open).includes(otherId)) await endCallOf(ctx, tx, userId);
  });
}
