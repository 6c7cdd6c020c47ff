import { isAnyOf } from '@reduxjs/toolkit';
import type { AppThunk, Listen } from '../../app/storeTypes';
import { outcomeOf } from '../api';
import { connected, selectIsOnline } from '../connectionSlice';
import { mayPass, TRY_AGAIN_MS } from '../failure';
import { wishes, type Wish, type WishKind, type WishValues } from './wishes';

/** Each tells the server, brings the cache up to date, and rejects if it could not. */
export type WishSenders = {
  [Kind in WishKind]: (id: string, value: WishValues[Kind]) => AppThunk<Promise<void>>;
};

const { granted, refused, wished } = wishes.actions;
const { next } = wishes.selectors;

export function wishListeners(listen: Listen, senders: WishSenders): void {
  const send = <Kind extends WishKind>({ kind, id, value }: Wish<Kind>): AppThunk<Promise<void>> =>
    senders[kind](id, value);

  listen({
    matcher: isAnyOf(wished, connected),
    async effect(_, { condition, dispatch, getState, subscribe, unsubscribe }) {
      unsubscribe();
      for (
        let wish = next(getState());
        wish && selectIsOnline(getState());
        wish = next(getState())
      ) {
        const outcome = await outcomeOf(dispatch(send(wish)));
        if ('data' in outcome) dispatch(granted(wish));
        else if (mayPass(outcome.error)) await condition(connected.match, TRY_AGAIN_MS);
        else dispatch(refused({ wish, refusal: outcome.error }));
      }
      subscribe();
    },
  });
}
