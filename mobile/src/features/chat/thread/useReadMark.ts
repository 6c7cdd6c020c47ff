import type { Conversation } from '@meanwhile/contract';
import { useEffect } from 'react';
import { useAppDispatch } from '../../../app/hooks';
import { useIsInView } from '../../../navigation/useIsInView';
import { markRead } from '../state/chatThunks';

/** Marks the chat as read up to `shownSeq`, but only while the person can see it. */
export function useReadMark({ id, readSeq }: Conversation, shownSeq: number): void {
  const dispatch = useAppDispatch();
  const isInView = useIsInView();
  const isDue = isInView && shownSeq > readSeq;

  useEffect(() => {
    if (isDue) dispatch(markRead(id, shownSeq));
  }, [dispatch, id, isDue, shownSeq]);
}
