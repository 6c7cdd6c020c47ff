import type { CallSignal } from '@meanwhile/contract';
import { RequestFailed } from '../../../api/failure';
import type { Services } from '../../../api/services';
import type { Capture, PeerObserver } from '../../../device/calling';
import type { CallView } from './callView';
import { createNegotiation } from './negotiation';

interface Parts extends Pick<Services, 'http' | 'realtime'>, Omit<PeerObserver, 'onCandidate'> {
  callId: string;
  isCaller: boolean;
  capture: Capture;
  myStatus(): CallView['theirs'];
  onStatus(status: CallView['theirs']): void;
  onBroken(error: unknown): void;
}

/** The sound and picture between the two phones of one call. */
export interface MediaLink {
  /** Finds a route: once the call is answered, and again whenever signals may have been lost. */
  connect(): void;
  receive(signal: CallSignal): void;
  shareStatus(): void;
  close(): void;
}

export function createMediaLink({ callId, isCaller, http, realtime, ...parts }: Parts): MediaLink {
  let lastSent: Promise<unknown> = Promise.resolve();

  // One at a time, which keeps them in order. What is lost is made up for on rejoining.
  function send(signal: CallSignal): void {
    lastSent = lastSent.then(() =>
      Promise.allSettled([realtime.request('call:signal', { callId, signal })]),
    );
  }

  function shareStatus(): void {
    const { isMuted, isCameraOn } = parts.myStatus();
    send({ type: 'status', isMuted, isCameraOn });
  }

  const peer = parts.capture.createPeer({
    onStream: parts.onStream,
    onCandidate: ({ candidate, sdpMid, sdpMLineIndex }) =>
      send({ type: 'candidate', candidate, sdpMid, sdpMLineIndex }),
    onState(state) {
      parts.onState(state);
      if (state === 'failed' && isCaller) connect();
    },
  });

  const negotiation = createNegotiation({
    peer,
    send,
    fetchIceServers: async () =>
      (await http.call('getIceServers', { params: { id: callId } })).iceServers,
  });

  // A failed request means that the call is over or the phone is offline, and each has its own event.
  function report(error: unknown): void {
    if (!(error instanceof RequestFailed)) parts.onBroken(error);
  }

  function connect(): void {
    if (!isCaller) return send({ type: 'rejoined' });
    shareStatus();
    negotiation.offer().catch(report);
  }

  return {
    connect,
    shareStatus,
    close: () => peer.close(),
    receive(signal) {
      if (signal.type === 'status') return parts.onStatus(signal);
      if (signal.type === 'rejoined') return isCaller ? connect() : undefined;
      if (signal.type === 'offer') shareStatus();
      negotiation.receive(signal).catch(report);
    },
  };
}
