import { Refusal, type Call, type EventPayload } from '@meanwhile/contract';
import type { Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import type { SocketCaller } from '../../server/handlerTypes';
import { ensureConversation, findReachability } from '../messages/conversations';
import { requireVisible } from '../people/profiles';
import { recordCall } from './ending';
import { partiesOf, presentCall } from './present';
import { findOpenCalls, insertCall, lockPeople, savePhone } from './repository';
import { startWatching } from './watchJob';

async function requireMayCall(tx: Transaction, callerId: string, calleeId: string): Promise<void> {
  if (callerId === calleeId) throw new Refusal('not_yourself');
  if ((await findReachability(tx, callerId, calleeId))?.isBlocked) throw new Refusal('blocked');
  const { isFollowing } = await requireVisible(tx, callerId, calleeId);
  if (!isFollowing) throw new Refusal('follow_to_call');
}

export async function invite(
  ctx: Context,
  phone: SocketCaller,
  { calleeId, mode }: EventPayload<'call:invite'>,
): Promise<Call> {
  const callerId = phone.userId;

  const stored = await ctx.db.transaction(async (tx) => {
    await lockPeople(tx, [callerId, calleeId]);
    await requireMayCall(tx, callerId, calleeId);
    const open = await findOpenCalls(tx, [callerId, calleeId]);
    if (open.flatMap(partiesOf).includes(callerId)) throw new Refusal('already_in_call');

    const isBusy = open.length > 0;
    const conversationId = await ensureConversation(tx, callerId, calleeId);
    const placed = { conversationId, callerId, calleeId, mode };
    const call = await insertCall(tx, placed, isBusy ? 'missed' : 'ringing', ctx.clock.now());
    if (isBusy) await recordCall(ctx, tx, call, 'missed');
    else await Promise.all([savePhone(tx, call.id, phone), startWatching(tx, call)]);
    return call;
  });

  // Refused after the commit, so that the callee still learns who tried.
  if (stored.state === 'missed') throw new Refusal('busy');
  const call = presentCall(ctx, stored);
  ctx.live.tell([calleeId], 'call:invite', call);
  return call;
}

export async function findIncomingCall(ctx: Context, userId: string): Promise<Call | null> {
  const [call] = await findOpenCalls(ctx.db, [userId]);
  return call?.state === 'ringing' && call.calleeId === userId ? presentCall(ctx, call) : null;
}
