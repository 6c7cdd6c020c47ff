import type { User } from '@meanwhile/contract';
import { useAppSelector } from '../../app/hooks';
import { selectMe } from './sessionSlice';

/** The signed-in person, for screens that are shown only to one. */
export function useMe(): User {
  const me = useAppSelector(selectMe);
  if (!me) throw new Error('useMe needs someone to be signed in.');
  return me;
}
