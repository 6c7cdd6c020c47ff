import type { Context } from '../../server/context';
import { isAdult } from '../accounts/age';
import { getUser } from '../accounts/repository';
import type { Viewer } from './fragments';

export async function viewerOf(ctx: Context, id: string): Promise<Viewer> {
  const now = ctx.clock.now();
  return { id, now, isAdult: isAdult(now, await getUser(ctx.db, id)) };
}
