import { Refusal, type FullProfile } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { viewerOf } from '../posts/service';
import { findFullProfile } from './fullProfileRepository';
import { presentProfile } from './profiles';

export async function getProfile(
  ctx: Context,
  viewerId: string,
  personId: string,
): Promise<FullProfile> {
  const profile = await findFullProfile(ctx.db, await viewerOf(ctx, viewerId), personId);
  if (!profile) throw new Refusal('not_found');
  const { bio, counts, agent, createdAt } = profile;
  return { ...presentProfile(ctx, profile), bio, counts, agent, createdAt };
}
