import { randomInt } from 'node:crypto';
import { interfaceLanguageOf, limits, Refusal } from '@meanwhile/contract';
import { minute, shifted } from '../../adapters/clock';
import type { Context } from '../../server/context';
import { isEmail } from './address';
import { countTry, deleteCode, replaceCode, sweepCodes, type HashedCode } from './codeRepository';
import { codeTexts } from './codeTexts';
import { keyedHash } from './keyedHash';

const codeMinutes = 10;
const maxTries = 5;

function hashed(ctx: Context, address: string, code: string): HashedCode {
  return {
    addressHash: keyedHash(ctx, 'address', address),
    codeHash: keyedHash(ctx, 'sign-in code', address, code),
  };
}

async function deliver(ctx: Context, to: string, code: string, language?: string): Promise<void> {
  const { subject, body } = codeTexts[interfaceLanguageOf(language)];
  const text = body(code, codeMinutes);
  try {
    if (isEmail(to)) await ctx.mail.send({ to, subject, text });
    else await ctx.sms.send({ to, text });
  } catch (error) {
    // A gateway's complaint may quote what it was sent.
    const reason = String(error).replaceAll(to, '[address]').replaceAll(code, '[code]');
    ctx.log.warn({ reason }, 'sign-in code not sent');
    throw new Refusal('code_not_sent', { field: 'address' });
  }
}

/** The new code replaces the last one, but only once it is on its way. */
export async function sendCode(ctx: Context, address: string, language?: string): Promise<void> {
  const code = String(randomInt(10 ** limits.codeLength)).padStart(limits.codeLength, '0');
  await deliver(ctx, address, code, language);
  const now = ctx.clock.now();
  await replaceCode(ctx.db, hashed(ctx, address, code), shifted(now, codeMinutes * minute));
  await sweepCodes(ctx.db, now);
}

export async function redeemCode(ctx: Context, address: string, code: string): Promise<void> {
  const guess = hashed(ctx, address, code);
  const attempt = await countTry(ctx.db, guess, maxTries, ctx.clock.now());
  if (attempt && !attempt.isRight) throw new Refusal('code_invalid', { field: 'code' });
  const isRedeemed = attempt && (await deleteCode(ctx.db, guess));
  if (!isRedeemed) throw new Refusal('code_expired', { field: 'code' });
}
