import type { FullProfile } from '@meanwhile/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { failedWith } from '../../api/failure';
import { useAppDispatch } from '../../app/hooks';
import { peopleApi, reloadProfile } from '../people/peopleApi';

interface ProfileRequest {
  profile?: FullProfile;
  error?: unknown;
  isMissing: boolean;
  isFetching: boolean;
  refetch(): void;
}

/** Asks again whenever its screen comes back, since the counts change on other screens. */
export function useProfile(userId: string): ProfileRequest {
  const dispatch = useAppDispatch();
  const { currentData, error, isFetching, refetch } = peopleApi.useGetProfileQuery(userId);
  useFocusEffect(useCallback(() => dispatch(reloadProfile(userId)), [dispatch, userId]));
  // A link may hold anything in the place of an id.
  const isMissing = failedWith(error, 'not_found', 'invalid_value');
  return { profile: isMissing ? undefined : currentData, error, isMissing, isFetching, refetch };
}
