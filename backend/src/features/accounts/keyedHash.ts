import { createHmac } from 'node:crypto';
import type { Context } from '../../server/context';

/** Only this deployment can make it, and one made for one purpose is of no use for another. */
export function keyedHash(ctx: Context, purpose: string, ...parts: string[]): Buffer {
  return createHmac('sha256', ctx.settings.secret)
    .update(JSON.stringify([purpose, ...parts]))
    .digest();
}
