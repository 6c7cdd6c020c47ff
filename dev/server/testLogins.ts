import { findUserByAddress } from '@meanwhile/backend/src/features/accounts/repository';
import { presentUser } from '@meanwhile/backend/src/features/accounts/service';
import { startSession } from '@meanwhile/backend/src/features/accounts/sessions';
import type { Context } from '@meanwhile/backend/src/server/context';
import { person, Refusal, type SignedIn, type User } from '@meanwhile/contract';
import type { TestLogin } from '../devApi';
import { addressOf, cast, handles } from '../seed/cast';

async function findSeeded(ctx: Context, handle: string): Promise<User | undefined> {
  const user = await findUserByAddress(ctx.db, addressOf(handle));
  return user && presentUser(ctx, user);
}

/** A login keeps its first handle as its name, even if the person changes theirs in the app. */
export async function listTestLogins(ctx: Context): Promise<TestLogin[]> {
  const logins = handles.map(async (handle) => {
    const user = await findSeeded(ctx, handle);
    return user ? [{ ...person.parse(user), handle, about: cast[handle].about }] : [];
  });
  return (await Promise.all(logins)).flat();
}

export async function signInAs(ctx: Context, handle: string): Promise<SignedIn> {
  const user = Object.hasOwn(cast, handle) && (await findSeeded(ctx, handle));
  if (!user) throw new Refusal('not_found');
  return { ...(await startSession(ctx, ctx.db, user.id)), user };
}
