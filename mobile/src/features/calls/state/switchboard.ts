import type { Call, Person, ServerEvents } from '@meanwhile/contract';
import { outcomeOf } from '../../../api/api';
import { CallSession, type CallServices } from './CallSession';
import { firstView, isOver, type CallView } from './callView';

/** Holds the phone's one call. It lives outside the store, since streams are not plain data. */
export interface Switchboard {
  subscribe(listener: () => void): () => void;
  session(): CallSession | undefined;
  view(): CallView | undefined;
  place(person: Person, mode: Call['mode']): void;
  /** Closes the call screen, hanging up if need be. */
  dismiss(): void;
  onInvite(call: Call): void;
  onAnsweredOrEnded(call: Call): void;
  onSignal(event: ServerEvents['call:signal']): void;
  onConnected(): Promise<void>;
}

export function createSwitchboard(services: CallServices): Switchboard {
  const listeners = new Set<() => void>();
  let current: CallSession | undefined;
  let lastToStopRinging: string | undefined;

  const announce = (): void => listeners.forEach((listener) => listener());

  function begin(view: CallView): CallSession {
    current?.hangUp();
    current = new CallSession(services, view, announce);
    announce();
    return current;
  }

  // The server rings only someone who is in no call, so this one replaces whatever is showing.
  // That is how two people who call each other at once end up in the call that came first.
  function onInvite(call: Call): void {
    if (call.id === current?.callId || call.id === lastToStopRinging) return;
    begin(firstView(call.caller, call.mode, false)).ring(call.id);
  }

  return {
    session: () => current,
    view: () => current?.view,
    onInvite,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    place(person, mode) {
      if (!current || isOver(current.view)) void begin(firstView(person, mode, true)).place();
    },

    dismiss() {
      current?.hangUp();
      current = undefined;
      announce();
    },

    onAnsweredOrEnded(call) {
      lastToStopRinging = call.id;
      if (call.id === current?.callId) current.follow(call);
    },

    onSignal({ callId, signal }) {
      if (callId === current?.callId) current.receive(signal);
    },

    async onConnected() {
      const earlier = current;
      await earlier?.rejoin();
      const outcome = await outcomeOf(services.http.call('getIncomingCall', {}));
      if (!('data' in outcome)) return;
      if (outcome.data.call) onInvite(outcome.data.call);
      else if (earlier?.view.phase === 'incoming') earlier.hangUp('ended');
    },
  };
}
