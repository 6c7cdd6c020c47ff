import { createHmac } from 'node:crypto';
import { Refusal, type IceServer } from '@meanwhile/contract';
import { minute, second, shifted } from '../../adapters/clock';
import type { Context } from '../../server/context';
import { findOpenCalls } from './repository';

const credentialsLastMs = 10 * minute;

/** Credentials in the form that coturn's `use-auth-secret` checks. */
export async function iceServersFor(
  ctx: Context,
  userId: string,
  callId: string,
): Promise<IceServer[]> {
  const [call] = await findOpenCalls(ctx.db, [userId]);
  if (call?.id !== callId || call.state !== 'active') throw new Refusal('not_found');
  const { relay } = ctx.settings;
  if (!relay) return [];

  const expiry = Math.floor(shifted(ctx.clock.now(), credentialsLastMs).getTime() / second);
  const username = `${expiry}:${userId}`;
  const credential = createHmac('sha1', relay.secret).update(username).digest('base64');
  return [{ urls: relay.urls, username, credential }];
}
