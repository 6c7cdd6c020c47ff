import type { AppThunk } from '../../app/storeTypes';
import { walletApi } from './walletApi';

export function reloadWallet(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A read that is under way may have been answered before the change.
    await dispatch(walletApi.util.getRunningQueryThunk('getWallet', undefined));
    await dispatch(
      walletApi.endpoints.getWallet.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  };
}
