import { Refusal, type RouteRequest, type User } from '@meanwhile/contract';
import type { Context } from '../../server/context';
import { presentPerson } from '../people/fragments';
import { attachUploads, releaseUploads, requireOwnUpload } from '../uploads/service';
import { isAdult } from './age';
import { getUser, updateUser, type StoredUser } from './repository';
import { knownTimeZone } from './timeZones';

export function presentUser(ctx: Context, user: StoredUser): User {
  const { avatarKey, ...account } = user;
  return { ...account, ...presentPerson(ctx, user) };
}

export async function getAccount(ctx: Context, userId: string): Promise<User> {
  return presentUser(ctx, await getUser(ctx.db, userId));
}

async function avatarKeyOf(ctx: Context, userId: string, uploadId: string): Promise<string> {
  const field = 'avatarUploadId';
  const { kind, thumbnailKey } = await requireOwnUpload(ctx.db, userId, uploadId, field);
  if (kind !== 'image' || !thumbnailKey) throw new Refusal('photo_unreadable', { field });
  return thumbnailKey;
}

export async function updateAccount(
  ctx: Context,
  userId: string,
  { avatarUploadId, timeZone, ...changes }: RouteRequest<'updateMe'>['body'],
): Promise<User> {
  if (changes.isAdultConfirmed && !isAdult(ctx.clock.now(), await getUser(ctx.db, userId))) {
    throw new Refusal('adults_only', { field: 'isAdultConfirmed' });
  }
  const stored = {
    ...changes,
    timeZone: timeZone && (await knownTimeZone(ctx, timeZone)),
    avatarKey: avatarUploadId && (await avatarKeyOf(ctx, userId, avatarUploadId)),
  };
  return ctx.db.transaction(async (tx) => {
    const user = await updateUser(tx, userId, stored);
    if (avatarUploadId !== undefined) await releaseUploads(ctx, tx, userId);
    if (avatarUploadId) await attachUploads(tx, userId, [avatarUploadId], userId, 'avatarUploadId');
    return presentUser(ctx, user);
  });
}
