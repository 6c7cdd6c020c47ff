import { limits, Refusal, type Page, type Profile, type RouteRequest } from '@meanwhile/contract';
import type { Queries } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import type { Context } from '../../server/context';
import { presentPerson } from './fragments';
import { findProfile, searchKey, searchProfiles, type StoredProfile } from './profileRepository';

export function presentProfile(ctx: Context, profile: StoredProfile): Profile {
  const { isFollowing, followsYou, isCloseFriend } = profile;
  return { ...presentPerson(ctx, profile), isFollowing, followsYou, isCloseFriend };
}

export async function requireVisible(
  db: Queries,
  viewerId: string,
  personId: string,
): Promise<StoredProfile> {
  const profile = await findProfile(db, viewerId, personId);
  if (!profile) throw new Refusal('not_found');
  return profile;
}

export async function searchPeople(
  ctx: Context,
  viewerId: string,
  { q, cursor }: RouteRequest<'searchPeople'>['query'],
): Promise<Page<Profile>> {
  const after = readCursor(searchKey, cursor);
  const rows = await searchProfiles(ctx.db, viewerId, q, limits.pageSize + 1, after);
  const page = toPage(rows, limits.pageSize, ({ tier, handle }) => ({ tier, handle }));
  return mapPage(page, (profile) => presentProfile(ctx, profile));
}
