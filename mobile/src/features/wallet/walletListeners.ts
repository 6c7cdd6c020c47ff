import { connected } from '../../api/connectionSlice';
import { serverEvent } from '../../api/serverEvents';
import type { Listen } from '../../app/storeTypes';
import { finishPurchases } from './purchases';
import { reloadWallet } from './reloadWallet';

export function walletListeners(listen: Listen): void {
  listen({ actionCreator: connected, effect: (_, { dispatch }) => dispatch(finishPurchases()) });
  listen({
    actionCreator: serverEvent('wallet:changed'),
    effect: (_, { dispatch }) => dispatch(reloadWallet()),
  });
}
