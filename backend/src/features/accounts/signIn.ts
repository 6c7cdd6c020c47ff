import { Refusal, type RouteAnswer, type RouteRequest } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { normaliseAddress } from './address';
import { redeemCode, sendCode } from './codes';
import { findUserByAddress } from './repository';
import { presentUser } from './service';
import { startSession } from './sessions';
import { issueSignUpToken } from './signUpToken';

const codesPerAddress = { name: 'codes per address', times: 5, seconds: 15 * 60 };
const dailyCodesPerAddress = { name: 'daily codes per address', times: 20, seconds: 24 * 3600 };
// A school or a mobile carrier puts many people behind one IP address.
const codesPerIp = { name: 'codes per IP', times: 30, seconds: 15 * 60 };
const guessesPerIp = { name: 'guesses per IP', times: 100, seconds: 15 * 60 };

/** Does the same whether or not the address has an account. */
export async function requestCode(ctx: Context, typedAddress: string, ip: string): Promise<void> {
  const address = normaliseAddress(typedAddress);
  await ctx.rateLimiter.spend(codesPerIp, ip);
  await ctx.rateLimiter.spend(codesPerAddress, address);
  await ctx.rateLimiter.spend(dailyCodesPerAddress, address);
  await sendCode(ctx, address);
}

export async function signIn(
  ctx: Context,
  typed: RouteRequest<'signIn'>['body'],
  ip: string,
): Promise<RouteAnswer<'signIn'>> {
  const address = normaliseAddress(typed.address);
  await ctx.rateLimiter.spend(guessesPerIp, ip);
  await redeemCode(ctx, address, typed.code);

  const user = await findUserByAddress(ctx.db, address);
  if (!user) return { signUpToken: await issueSignUpToken(ctx, address) };
  if (user.status !== 'active') {
    throw new Refusal(user.status === 'banned' ? 'account_banned' : 'not_found');
  }
  return { ...(await startSession(ctx, ctx.db, user.id)), user: presentUser(ctx, user) };
}
