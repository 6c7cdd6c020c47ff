import type { Profile } from '@meanwhile/contract';
import { selectWished, wished } from '../../api/wishes/wishes';
import { useAppDispatch, useAppSelector } from '../../app/hooks';

/** Shows the change at once, offline too. */
export function useFollow({ id, isFollowing: isConfirmed }: Profile): {
  isFollowing: boolean;
  toggle(): void;
} {
  const dispatch = useAppDispatch();
  const isFollowing = useAppSelector((state) => selectWished(state, 'follow', id)) ?? isConfirmed;
  return {
    isFollowing,
    toggle: () => dispatch(wished({ kind: 'follow', id, value: !isFollowing })),
  };
}
