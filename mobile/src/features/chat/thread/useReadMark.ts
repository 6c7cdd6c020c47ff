import type { Conversation } from '@meanwhile/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { selectIsConnected } from '../../../api/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../app/hooks';
import { markRead } from '../state/chatThunks';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the chat as read up to `shownSeq`, but only while the person can see it. */
export function useReadMark({ id, readSeq }: Conversation, shownSeq: number): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  const isConnected = useAppSelector(selectIsConnected);
  const isDue = isFocused && isActive && isConnected && shownSeq > readSeq;

  useEffect(() => {
    if (isDue) dispatch(markRead(id, shownSeq));
  }, [dispatch, id, isDue, shownSeq]);
}
