import type { Post } from '@meanwhile/contract';
import { shallowEqual } from 'react-redux';
import { useNow } from '../../api/useNow';
import { useAppSelector } from '../../app/hooks';
import { selectPost } from '../posts/state/posts';
import { canBeSeen } from './reels';

const EXPIRY_CHECK_MS = 5000;

/** The stories that last, by the server's clock, however old the phone's copies are. */
export function useStories(ids: string[], lasts = canBeSeen): Post[] {
  const now = useNow(EXPIRY_CHECK_MS);
  return useAppSelector(
    (state) => ids.flatMap((id) => selectPost(state, id) ?? []).filter((one) => lasts(one, now)),
    shallowEqual,
  );
}
