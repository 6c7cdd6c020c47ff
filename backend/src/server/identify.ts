import { Refusal } from '@meanwhile/contract';
import { authenticate } from '../features/accounts/sessions';
import type { Context } from './context';
import type { Caller } from './handlerTypes';

/** Whose token this is. One that is refused counts against the network that sent it. */
export async function identify(ctx: Context, token: string, network: string): Promise<Caller> {
  try {
    return await authenticate(ctx, token);
  } catch (error) {
    if (error instanceof Refusal) await ctx.rateLimiter.spend('badTokens', network);
    throw error;
  }
}
