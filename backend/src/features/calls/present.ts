import type { Call } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import type { StoredCall } from './repository';

export function presentCall(ctx: Context, { seenAt, isBlocked, ...call }: StoredCall): Call {
  return { ...call, caller: presentPerson(ctx, call.caller) };
}

export function partiesOf({ callerId, calleeId }: StoredCall): string[] {
  return [callerId, calleeId];
}
