import type { NotificationGroup } from '@meanwhile/contract';
import { useEffect, useState } from 'react';
import { selectIsConnected } from '../../api/connectionSlice';
import { useAppSelector } from '../../app/hooks';
import { useIsInView } from '../../navigation/useIsInView';
import { useMarkNotificationsReadMutation } from './notificationsApi';

/** Marks the list as read while it is in view. Answers with the position from which it was new on this visit. */
export function useReadOnSight(groups: NotificationGroup[]): number {
  const isInView = useIsInView();
  const isConnected = useAppSelector(selectIsConnected);
  const [markRead] = useMarkNotificationsReadMutation();
  const unread = groups.filter((group) => !group.isRead).map((group) => group.position);
  const [newest] = unread;
  const oldest = unread.at(-1) ?? Infinity;

  const [newFrom, setNewFrom] = useState(oldest);
  if (oldest < newFrom) setNewFrom(oldest);

  useEffect(() => {
    if (newest !== undefined && isInView && isConnected) void markRead(newest);
  }, [isConnected, isInView, markRead, newest]);

  return newFrom;
}
