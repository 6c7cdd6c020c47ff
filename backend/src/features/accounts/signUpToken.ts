import { Refusal } from '@meanwhile/contract';
import { errors, jwtVerify, SignJWT } from 'jose';
import { minute, shifted } from '../../adapters/clock';
import type { Context } from '../../server/context';
import { keyedHash } from './keyedHash';

const lastsMs = 30 * minute;
const algorithm = 'HS256';

function signingKey(ctx: Context): Buffer {
  return keyedHash(ctx, 'sign-up token');
}

/** Proof that someone owns an address. It is stored nowhere, so a refused sign-up leaves no row. */
export function issueSignUpToken(ctx: Context, address: string): Promise<string> {
  return new SignJWT({ address })
    .setProtectedHeader({ alg: algorithm })
    .setExpirationTime(shifted(ctx.clock.now(), lastsMs))
    .sign(signingKey(ctx));
}

export function signUpTokenSpent(): Refusal {
  return new Refusal('code_expired', { field: 'signUpToken' });
}

export async function provenAddress(ctx: Context, signUpToken: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ address: string }>(signUpToken, signingKey(ctx), {
      algorithms: [algorithm],
      currentDate: ctx.clock.now(),
    });
    return payload.address;
  } catch (error) {
    throw error instanceof errors.JOSEError ? signUpTokenSpent() : error;
  }
}
