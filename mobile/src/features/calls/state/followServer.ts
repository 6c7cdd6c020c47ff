import { addListener, isAnyOf, removeListener, type Action } from '@reduxjs/toolkit';
import { connected, selectIsConnected } from '../../../api/connectionSlice';
import { serverEvent } from '../../../api/serverEvents';
import type { AppThunk } from '../../../app/storeTypes';
import type { Switchboard } from './switchboard';

const invited = serverEvent('call:invite');
const signalled = serverEvent('call:signal');
const answeredOrEnded = isAnyOf(serverEvent('call:accept'), serverEvent('call:end'));

/** Passes the server's events to the switchboard. Returns a function that stops. */
export function followServer(board: Switchboard): AppThunk<() => void> {
  const listener = {
    matcher: isAnyOf(connected, invited, signalled, answeredOrEnded),
    async effect(action: Action): Promise<void> {
      if (invited.match(action)) board.onInvite(action.payload);
      else if (signalled.match(action)) board.onSignal(action.payload);
      else if (answeredOrEnded(action)) board.onAnsweredOrEnded(action.payload);
      else await board.onConnected();
    },
  };
  return (dispatch, getState) => {
    dispatch(addListener(listener));
    if (selectIsConnected(getState())) void board.onConnected();
    return () => dispatch(removeListener(listener));
  };
}
