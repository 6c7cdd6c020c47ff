import type { NotificationGroup } from '@meanwhile/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { selectIsConnected } from '../../api/connectionSlice';
import { useAppSelector } from '../../app/hooks';
import { useMarkNotificationsReadMutation } from './notificationsApi';

/** Marks the list as read while it is in view. Answers with the position from which it was new on this visit. */
export function useReadOnSight(groups: NotificationGroup[]): number {
  const isFocused = useIsFocused();
  const isConnected = useAppSelector(selectIsConnected);
  const [markRead] = useMarkNotificationsReadMutation();
  const unread = groups.filter((group) => !group.isRead).map((group) => group.position);
  const [newest] = unread;
  const oldest = unread.at(-1) ?? Infinity;

  const [newFrom, setNewFrom] = useState(oldest);
  if (oldest < newFrom) setNewFrom(oldest);

  useEffect(() => {
    if (newest === undefined || !isFocused || !isConnected) return;
    const markIfInFront = (): void => {
      if (AppState.currentState === 'active') void markRead(newest);
    };
    markIfInFront();
    const appWatcher = AppState.addEventListener('change', markIfInFront);
    return () => appWatcher.remove();
  }, [isConnected, isFocused, markRead, newest]);

  return newFrom;
}
