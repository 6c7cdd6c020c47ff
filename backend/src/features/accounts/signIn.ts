import { Refusal, type RouteAnswer, type RouteRequest } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { keyedHash } from './keyedHash';
import { normaliseAddress } from './address';
import { redeemCode, sendCode } from './codes';
import { findUserByAddress } from './repository';
import { presentUser } from './service';
import { startSession } from './sessions';
import { issueSignUpToken } from './signUpToken';
import { findBan } from './standingRepository';

/** Does the same whether or not the address has an account. */
export async function requestCode(
  ctx: Context,
  typed: RouteRequest<'requestCode'>['body'],
): Promise<void> {
  const address = normaliseAddress(typed.address);
  // Hashed, so that Redis holds nobody's address.
  const key = keyedHash(ctx, 'allowance', address).toString('base64url');
  await ctx.rateLimiter.spend('addressCodes', key);
  await ctx.rateLimiter.spend('dailyAddressCodes', key);
  await sendCode(ctx, address, typed.language);
}

export async function signIn(
  ctx: Context,
  typed: RouteRequest<'signIn'>['body'],
): Promise<RouteAnswer<'signIn'>> {
  const address = normaliseAddress(typed.address);
  await redeemCode(ctx, address, typed.code);

  const user = await findUserByAddress(ctx.db, address);
  if (!user) return { signUpToken: await issueSignUpToken(ctx, address) };
  if (user.status !== 'active') {
    const ban = await findBan(ctx.db, user.id);
    throw new Refusal(ban ? 'account_banned' : 'not_found', ban);
  }
  return { ...(await startSession(ctx, ctx.db, user.id)), user: presentUser(ctx, user) };
}
