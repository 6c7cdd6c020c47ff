import { useAppSelector } from '../app/hooks';
import { selectIsOnline } from './connectionSlice';

/** False while the phone has no network, or the server cannot be reached over it. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
