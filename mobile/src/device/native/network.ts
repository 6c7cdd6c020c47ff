import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Network } from '../device';

// Left on, NetInfo polls a third party's address, which says nothing about our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener: (isOnline: boolean) => void): () => void {
    // An unknown state counts as online, so that requests are at least tried.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected ?? true),
    );
    // iOS reports no change while the app is in the background.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      returns.remove();
    };
  },
};
