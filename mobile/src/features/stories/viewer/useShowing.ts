import type { Post } from '@meanwhile/contract';
import { useEffect, useState } from 'react';
import { outcomeOf } from '../../../api/api';
import { wished } from '../../../api/wishes/wishes';
import { useAppDispatch } from '../../../app/hooks';
import { readPost } from '../../posts/state/readPosts';
import { useMe } from '../../session/useMe';
import type { Loading } from './StoryPicture';

interface Showing {
  loading: Loading;
  attempt: number;
  setLoading(state: Loading): void;
  retry(): void;
}

/** Checks the phone's copy with the server, and marks the story as seen once it shows. */
export function useShowing({ id, media }: Post): Showing {
  const dispatch = useAppDispatch();
  const { isAdultConfirmed } = useMe();
  const [state, setLoading] = useState<Loading>('loading');
  const [attempt, setAttempt] = useState(0);
  const loading = media.length ? state : 'ready';

  useEffect(
    () => void outcomeOf(dispatch(readPost(id))),
    [dispatch, id, attempt, isAdultConfirmed],
  );

  useEffect(() => {
    if (loading === 'ready') dispatch(wished({ kind: 'storySeen', id, value: true }));
  }, [dispatch, id, loading]);

  return {
    loading,
    attempt,
    setLoading,
    retry() {
      setLoading('loading');
      setAttempt(attempt + 1);
    },
  };
}
