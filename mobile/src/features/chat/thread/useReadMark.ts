import type { Conversation } from '@meanwhile/contract';
import { useEffect } from 'react';
import { useAppDispatch } from '../../../app/hooks';
import { useIsInView } from '../../../navigation/useIsInView';
import { markRead } from '../state/chatThunks';

/** Marks the chat as read up to `shownSeq`, but only while the person can see it. */
export function useReadMark(conversation: Conversation | undefined, shownSeq: number): void {
  const dispatch = useAppDispatch();
  const isInView = useIsInView();
  const { id, readSeq = 0 } = conversation ?? {};
  const isDue = isInView && shownSeq > readSeq;

  useEffect(() => {
    if (id && isDue) dispatch(markRead(id, shownSeq));
  }, [dispatch, id, isDue, shownSeq]);
}
