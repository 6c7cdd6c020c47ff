import { useEffect, useEffectEvent } from 'react';
import { selectIsConnected } from '../../api/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { useDevice } from '../../device/DeviceContext';
import type { ReceivedPush } from '../../device/push';
import { selectMyId } from '../session/sessionSlice';
import { registerForPush } from './notificationsApi';
import { useOpenDestination } from './useOpenDestination';

/** Registers the signed-in phone for pushes, and opens those that are tapped. Draws nothing. */
export function PushReceiver(): null {
  const { push } = useDevice();
  const dispatch = useAppDispatch();
  const myId = useAppSelector(selectMyId);
  const isConnected = useAppSelector(selectIsConnected);
  const open = useOpenDestination();

  const receive = useEffectEvent(({ wasTapped, recipientId, opens }: ReceivedPush) => {
    // The tray may still hold a push for whoever was signed in before.
    if (wasTapped && recipientId === myId) open(opens);
  });

  useEffect(() => push?.onMessage((received) => receive(received)), [push]);

  useEffect(() => {
    if (push && isConnected) void dispatch(registerForPush(push));
  }, [dispatch, isConnected, push]);

  return null;
}
