import type { RouteRequest, SignedIn } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { createDraftAgent } from '../agents/service';
import { normaliseAddress } from './address';
import { requireAgeToJoin } from './age';
import { insertUser, type NewAccount } from './repository';
import { presentUser } from './service';
import { startSession } from './sessions';
import { provenAddress, signUpTokenSpent } from './signUpToken';
import { knownTimeZone } from './timeZones';

/** Makes an account with its draft Digital Self, for an address that is known to be theirs. */
export async function createAccount(ctx: Context, details: NewAccount): Promise<SignedIn> {
  const now = ctx.clock.now();
  const account = {
    ...details,
    address: normaliseAddress(details.address),
    timeZone: (await knownTimeZone(ctx, details.timeZone)) ?? 'UTC',
  };
  requireAgeToJoin(now, account);

  return ctx.db.transaction(async (tx) => {
    const user = await insertUser(tx, account, now);
    if (!user) throw signUpTokenSpent();
    await createDraftAgent(ctx, tx, user);
    return { ...(await startSession(ctx, tx, user.id)), user: presentUser(ctx, user) };
  });
}

export async function signUp(
  ctx: Context,
  { signUpToken, ...details }: RouteRequest<'signUp'>['body'],
): Promise<SignedIn> {
  return createAccount(ctx, { ...details, address: await provenAddress(ctx, signUpToken) });
}
