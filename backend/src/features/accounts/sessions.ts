import { createHash, randomBytes } from 'node:crypto';
import { Refusal, type Tokens } from '@meanwhile/contract';
import { day, minute, shifted } from '../../adapters/clock';
import type { Queries, Transaction } from '../../db/database';
import type { Context } from '../../server/context';
import type { Caller } from '../../server/handlerTypes';
import {
  deleteSession,
  extendSession,
  findCaller,
  findRefreshToken,
  insertSession,
  lockSession,
  markTokensReplaced,
  sweepSessions,
  sweepTokens,
  type StoredTokens,
} from './sessionRepository';
import { findBanByToken } from './standingRepository';

export { findOpenSessions } from './sessionRepository';

const accessLastsMs = 15 * minute;
const idleSessionLastsMs = 90 * day;
/** A replaced refresh token works this much longer, for a refresh sent twice or a lost answer. */
const graceMs = minute;
const reuseIsNoticedForMs = 14 * day;

function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function mintTokens(now: Date): { tokens: Tokens; stored: StoredTokens } {
  const accessToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  return {
    tokens: { accessToken, refreshToken },
    stored: {
      accessHash: hashOf(accessToken),
      refreshHash: hashOf(refreshToken),
      accessExpiresAt: shifted(now, accessLastsMs),
      sessionExpiresAt: shifted(now, idleSessionLastsMs),
    },
  };
}

export async function startSession(ctx: Context, db: Queries, userId: string): Promise<Tokens> {
  const now = ctx.clock.now();
  const { tokens, stored } = mintTokens(now);
  await Promise.all([insertSession(db, userId, stored), sweepSessions(db, now)]);
  return tokens;
}

export async function authenticate(ctx: Context, accessToken: string): Promise<Caller> {
  const caller = accessToken && (await findCaller(ctx.db, hashOf(accessToken), ctx.clock.now()));
  if (!caller) throw new Refusal('signed_out');
  return caller;
}

async function endSession(ctx: Context, tx: Transaction, sessionId: string): Promise<void> {
  await deleteSession(tx, sessionId);
  tx.afterCommit(() => ctx.live.disconnect(sessionId));
}

export function signOut(ctx: Context, sessionId: string): Promise<void> {
  return ctx.db.transaction((tx) => endSession(ctx, tx, sessionId));
}

async function rotate(
  ctx: Context,
  tx: Transaction,
  refreshHash: Buffer,
): Promise<Tokens | undefined> {
  const now = ctx.clock.now();
  const [session, token] = await Promise.all([
    lockSession(tx, refreshHash, now),
    findRefreshToken(tx, refreshHash),
  ]);
  if (!session || !token) return undefined;

  const { sessionId } = session;
  if (!token.replacedAt) {
    await markTokensReplaced(tx, sessionId, now);
    await sweepTokens(tx, sessionId, shifted(now, -reuseIsNoticedForMs));
  } else if (shifted(token.replacedAt, graceMs) <= now) {
    // Two parties hold this session, and there is no telling which is the thief.
    await endSession(ctx, tx, sessionId);
    return undefined;
  }
  const { tokens, stored } = mintTokens(now);
  await extendSession(tx, sessionId, stored);
  return tokens;
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const tokens = await ctx.db.transaction((tx) => rotate(ctx, tx, hashOf(refreshToken)));
  if (tokens) return tokens;
  const ban = await findBanByToken(ctx.db, hashOf(refreshToken));
  throw new Refusal(ban ? 'account_banned' : 'signed_out', ban);
}
