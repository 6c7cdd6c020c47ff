import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { api } from '../api/api';
import {
  connected,
  disconnected,
  networkChanged,
  reachChanged,
  selectHasNetwork,
} from '../api/connectionSlice';
import { createCredentials } from '../api/credentials';
import { createHttpClient } from '../api/httpClient';
import type { RealtimeObserver } from '../api/realtime';
import { serverEvent } from '../api/serverEvents';
import type { Services } from '../api/services';
import { createSocketRealtime } from '../api/socketRealtime';
import { createTransport } from '../api/transport';
import type { Device } from '../device/device';
import { endSession, resumeSession, showBan } from '../features/session/sessionThunks';
import { findKeptFiles } from './keptFiles';
import { listeners } from './listeners';
import { createReducer } from './reducer';
import type { AppDispatch, RootState } from './storeTypes';

export interface AppCore {
  store: Store<RootState> & { dispatch: AppDispatch };
  /** Resolves once it is known who, if anyone, is signed in. */
  opened: Promise<void>;
  /** Follows the network and keeps the socket up. Returns a function that stops both. */
  run(): () => void;
}

type CoreDevice = Pick<
  Device,
  'keystore' | 'storage' | 'network' | 'uploader' | 'keptFiles' | 'billing'
> & {
  mediaPicker: Pick<Device['mediaPicker'], 'posterOf'>;
};

/** All of the app that draws nothing. */
export function createAppCore(
  device: CoreDevice,
  serverUrl: string,
  createRealtime = createSocketRealtime,
): AppCore {
  const send = createTransport(serverUrl, () => selectHasNetwork(store.getState()));
  const credentials = createCredentials(send, device.keystore, ({ code, reason }) => {
    void store.dispatch(code === 'account_banned' ? showBan(reason) : endSession());
  });
  const observer: RealtimeObserver = {
    onConnected: () => store.dispatch(connected()),
    onDisconnected: () => store.dispatch(disconnected()),
    onUnreachable: () => store.dispatch(reachChanged(false)),
    onEvent: (name, payload) => store.dispatch(serverEvent(name)(payload)),
  };
  const services: Services = {
    credentials,
    http: createHttpClient({ serverUrl, send, credentials, uploader: device.uploader }),
    realtime: createRealtime({ serverUrl, credentials, observer }),
    keptFiles: device.keptFiles,
    posterOf: device.mediaPicker.posterOf,
    billing: device.billing,
    flush: () => persistor.flush(),
  };

  const reactions = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  for (const register of listeners) register(reactions.startListening);

  const store: AppCore['store'] = configureStore({
    reducer: createReducer(device.storage),
    middleware: (defaults) =>
      // Both checks walk the whole cache on every action, which makes a long chat stutter.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(reactions.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store);
  const rehydrated = new Promise<void>((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });

  return {
    store,
    opened: rehydrated
      .then(() => store.dispatch(findKeptFiles()))
      .then(() => store.dispatch(resumeSession())),
    run() {
      const unsubscribe = device.network.subscribe((hasNetwork) => {
        store.dispatch(networkChanged(hasNetwork));
      });
      return () => {
        unsubscribe();
        services.realtime.disconnect();
      };
    },
  };
}
