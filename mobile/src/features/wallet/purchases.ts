import type { CreditPack } from '@meanwhile/contract';
import { createAction } from '@reduxjs/toolkit';
import { outcomeOf } from '../../api/api';
import { failedWith, mayPass, type Failure } from '../../api/failure';
import type { AppThunk } from '../../app/storeTypes';
import type { StorePurchase } from '../../device/billing';
import { selectMyId } from '../session/sessionSlice';
import { reloadWallet } from './reloadWallet';

export type PurchaseOutcome =
  | { state: 'credited' | 'pending' | 'cancelled' | 'refused' | 'storeUnreachable' }
  /** Paid for, but the server has not judged the receipt yet. */
  | { state: 'unconfirmed' }
  | { state: 'rejected'; failure: Failure };

/** The credits of a purchase that was cut off, or pending, have arrived. */
export const purchaseRecovered = createAction('wallet/purchaseRecovered');

function outcomeOfFailure(failure: Failure): PurchaseOutcome {
  if (failedWith(failure, 'purchase_pending')) return { state: 'pending' };
  if (mayPass(failure) || failedWith(failure, 'store_unavailable')) return { state: 'unconfirmed' };
  return { state: 'rejected', failure };
}

/** The store forgets a finished purchase, so only one that the server has credited is finished. */
function redeem(purchase: StorePurchase): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing, http }) => {
    if (!billing || purchase.accountId !== selectMyId(getState())) return { state: 'unconfirmed' };
    const body = { receipt: purchase.receipt };
    const answer = await outcomeOf(http.call('addPurchase', { body }));
    if ('error' in answer) return outcomeOfFailure(answer.error);
    // If finishing fails, the store reports the purchase again and the server counts it once.
    await Promise.allSettled([billing.finish(purchase), dispatch(reloadWallet())]);
    return { state: 'credited' };
  };
}

export function buyPack(pack: CreditPack): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, getState, { billing }) => {
    const myId = selectMyId(getState());
    if (!billing || !myId) return { state: 'storeUnreachable' };
    const answer = await outcomeOf(billing.purchaseCredits(pack, myId));
    if ('error' in answer) return { state: 'storeUnreachable' };
    return answer.data.state === 'paid' ? dispatch(redeem(answer.data.purchase)) : answer.data;
  };
}

/** Whatever fails stays with the store, and the next connection tries again. */
export function finishPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    if (!billing) return;
    const unfinished = await outcomeOf(billing.unfinishedPurchases());
    if ('error' in unfinished) return;
    for (const purchase of unfinished.data) {
      const { state } = await dispatch(redeem(purchase));
      if (state === 'credited') dispatch(purchaseRecovered());
    }
  };
}
