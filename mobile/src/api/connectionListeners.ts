import type { Listen } from '../app/storeTypes';
import { clockCompared, connected, networkChanged } from './connectionSlice';
import { refetchOnScreen } from './refetchOnScreen';
import { serverEvent } from './serverEvents';

export function connectionListeners(listen: Listen): void {
  listen({
    actionCreator: networkChanged,
    effect({ payload: hasNetwork }, { extra: { realtime, credentials } }) {
      if (hasNetwork && credentials.exist()) realtime.connect();
      else realtime.disconnect();
    },
  });

  listen({ actionCreator: connected, effect: (_, { dispatch }) => dispatch(refetchOnScreen()) });

  listen({
    actionCreator: serverEvent('events:missed'),
    effect: (_, { dispatch }) => void dispatch(connected()),
  });

  listen({
    actionCreator: serverEvent('clock'),
    effect({ payload }, { dispatch }) {
      dispatch(clockCompared(Date.parse(payload.now) - Date.now()));
    },
  });
}
