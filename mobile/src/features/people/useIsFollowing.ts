import { failedWith } from '../../api/failure';
import { peopleApi } from './peopleApi';

export function useIsFollowing(personId: string): boolean {
  const { currentData: profile, error } = peopleApi.useGetProfileQuery(personId);
  // After a block the profile is not found, and the cache still holds the one from before.
  return Boolean(profile?.isFollowing) && !failedWith(error, 'not_found');
}
