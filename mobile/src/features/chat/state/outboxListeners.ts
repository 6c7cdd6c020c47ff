import { isAnyOf, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { outcomeOf } from '../../../api/api';
import { connected, selectIsConnected } from '../../../api/connectionSlice';
import { failedWith, mayPass, TRY_AGAIN_MS } from '../../../api/failure';
import { sweepKeptFiles } from '../../../app/keptFiles';
import type { AppDispatch, Listen, RootState } from '../../../app/storeTypes';
import { accountWiped } from '../../session/sessionSlice';
import { deliver } from './deliver';
import { outbox, type Unsent } from './outbox';
import { keepFiles } from './outboxFiles';

type Listener = ListenerEffectAPI<RootState, AppDispatch>;

const { amended, queued, refused, removed, retried } = outbox.actions;
const { all, nextIn } = outbox.selectors;

/** A question may cost credits, so it repeats by itself only to learn what became of it. */
function goesAgain({ question }: Unsent, error: unknown): boolean {
  return question ? failedWith(error, 'unreachable') : mayPass(error);
}

/** Each conversation sends one message at a time, which keeps its order and holds up no other. */
export function outboxListeners(listen: Listen): void {
  const beingCopied = new Set<string>();
  const sendingIn = new Map<string, { clientId: string; cancel: AbortController }>();

  async function copy(
    { message, file, isKept, refusal }: Unsent,
    { dispatch }: Listener,
  ): Promise<void> {
    const { clientId } = message;
    if (!file || isKept || refusal || beingCopied.has(clientId)) return;
    beingCopied.add(clientId);
    const outcome = await outcomeOf(dispatch(keepFiles(message, file)));
    beingCopied.delete(clientId);
    if ('error' in outcome) dispatch(refused({ clientId, refusal: outcome.error }));
    // The message may have been cancelled meanwhile.
    await dispatch(sweepKeptFiles());
  }

  async function sendAllIn(
    conversationId: string,
    { condition, dispatch, getState }: Listener,
  ): Promise<void> {
    while (selectIsConnected(getState()) && !sendingIn.has(conversationId)) {
      const unsent = nextIn(getState(), conversationId);
      if (!unsent || (unsent.file && !unsent.isKept)) return;

      const { clientId } = unsent.message;
      const cancel = new AbortController();
      sendingIn.set(conversationId, { clientId, cancel });
      const outcome = await outcomeOf(dispatch(deliver(unsent, cancel.signal)));
      if ('error' in outcome && !cancel.signal.aborted) {
        if (goesAgain(unsent, outcome.error)) await condition(connected.match, TRY_AGAIN_MS);
        else dispatch(refused({ clientId, refusal: outcome.error }));
      }
      sendingIn.delete(conversationId);
    }
  }

  listen({
    matcher: isAnyOf(queued, amended, refused, retried, removed, connected),
    async effect(_, listener) {
      await Promise.all(
        all(listener.getState()).flatMap((unsent) => [
          copy(unsent, listener),
          sendAllIn(unsent.message.conversationId, listener),
        ]),
      );
    },
  });

  listen({
    matcher: isAnyOf(removed, accountWiped),
    async effect(_, { dispatch, getState }) {
      const wanted = new Set(all(getState()).map(({ message }) => message.clientId));
      for (const { clientId, cancel } of sendingIn.values()) {
        if (!wanted.has(clientId)) cancel.abort();
      }
      await dispatch(sweepKeptFiles());
    },
  });
}
