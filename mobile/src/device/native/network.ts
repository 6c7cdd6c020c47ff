import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../device';

// Left on, NetInfo polls a third party's address, which says nothing about our own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe(listener: (isOnline: boolean) => void): () => void {
    // An unknown state counts as online, so that requests are at least tried.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true));
  },
};
