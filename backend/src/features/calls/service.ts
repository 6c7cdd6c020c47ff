import { Refusal, type Call, type EventPayload } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import type { SocketCaller } from '../../server/handlerTypes';
import { endingOf, finishCall } from './ending';
import { partiesOf, presentCall } from './present';
import { findPhones, lockCall, markAnswered, savePhone, type StoredCall } from './repository';
import { hasRungOut } from './watchJob';

type Change = (tx: Transaction, call: StoredCall) => Promise<StoredCall>;

function changeCall(ctx: Context, userId: string, callId: string, change: Change): Promise<Call> {
  return ctx.db.transaction(async (tx) => {
    const call = await lockCall(tx, callId);
    if (!call || !partiesOf(call).includes(userId)) throw new Refusal('not_found');
    return presentCall(ctx, await change(tx, call));
  });
}

export function accept(ctx: Context, phone: SocketCaller, callId: string): Promise<Call> {
  return changeCall(ctx, phone.userId, callId, async (tx, call) => {
    const now = ctx.clock.now();
    if (call.calleeId !== phone.userId) throw new Refusal('callee_only');
    if (call.state !== 'ringing' || call.isBlocked || hasRungOut(call, now))
      throw new Refusal('not_ringing');

    await savePhone(tx, callId, phone);
    const answered = await markAnswered(tx, callId, now);
    tx.afterCommit(() =>
      ctx.live.tell(partiesOf(call), 'call:accept', presentCall(ctx, answered), phone.socketId),
    );
    return answered;
  });
}

/** Leaves alone a call that another of the callee's phones has just answered. */
export function decline(ctx: Context, userId: string, callId: string): Promise<Call> {
  return changeCall(ctx, userId, callId, async (tx, call) => {
    if (call.calleeId !== userId) throw new Refusal('callee_only');
    return call.state === 'ringing' ? finishCall(ctx, tx, callId, 'declined') : call;
  });
}

export function hangUp(ctx: Context, userId: string, callId: string): Promise<Call> {
  return changeCall(ctx, userId, callId, async (tx, call) => {
    if (call.endedAt) return call;
    const isTurnedDown = call.state === 'ringing' && call.calleeId === userId;
    return finishCall(ctx, tx, callId, isTurnedDown ? 'declined' : endingOf(call));
  });
}

export function rejoin(ctx: Context, phone: SocketCaller, callId: string): Promise<Call> {
  return changeCall(ctx, phone.userId, callId, async (tx, call) => {
    if (call.endedAt) return call;
    const phones = await findPhones(tx, callId);
    if (!phones.some(({ sessionId }) => sessionId === phone.sessionId))
      throw new Refusal('not_found');
    await savePhone(tx, callId, phone);
    return call;
  });
}

export async function passSignal(
  ctx: Context,
  sender: SocketCaller,
  payload: EventPayload<'call:signal'>,
): Promise<void> {
  const phones = await findPhones(ctx.db, payload.callId);
  const other = phones.find(({ userId }) => userId !== sender.userId);
  if (!other || !phones.some(({ socketId }) => socketId === sender.socketId))
    throw new Refusal('not_found');
  // Every socket is alone in a room named by its id.
  ctx.live.tell([other.socketId], 'call:signal', payload);
}
