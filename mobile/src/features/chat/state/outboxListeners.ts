import { isAnyOf } from '@reduxjs/toolkit';
import { outcomeOf } from '../../../api/api';
import { connected, selectIsConnected } from '../../../api/connectionSlice';
import { failedWith } from '../../../api/failure';
import { serverEvent } from '../../../api/serverEvents';
import type { Listen } from '../../../app/storeTypes';
import { outbox } from './outbox';

const TRY_AGAIN_MS = 3000;
const { queued, refused, removed, retried } = outbox.actions;

/** Sends one message at a time, which keeps the order. Its `clientId` makes a repeat harmless. */
export function outboxListeners(listen: Listen): void {
  listen({
    matcher: isAnyOf(queued, retried, connected),
    async effect(_, { condition, dispatch, extra, getState, subscribe, unsubscribe }) {
      const { next } = outbox.selectors;
      unsubscribe();
      try {
        for (let unsent = next(getState()); unsent; unsent = next(getState())) {
          await extra.flush();
          if (!selectIsConnected(getState())) return;

          const { clientId } = unsent.message;
          const outcome = await outcomeOf(extra.realtime.request('message:send', unsent.message));
          if ('data' in outcome) {
            // The socket that sent a message gets the acknowledgement in place of the event.
            dispatch(serverEvent('message:new')(outcome.data.message));
            dispatch(removed(clientId));
          } else if (
            failedWith(outcome.error, 'unreachable', 'server_error', 'rate_limited', 'signed_out')
          ) {
            await condition(connected.match, TRY_AGAIN_MS);
          } else {
            dispatch(refused({ clientId, refusal: outcome.error }));
          }
        }
      } finally {
        subscribe();
      }
    },
  });
}
