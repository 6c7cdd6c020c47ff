import type { CallSignal, IceServer } from '@meanwhile/contract';
import type { IceCandidate, Peer } from '../../../device/calling';

type Handshake = Exclude<CallSignal, { type: 'status' | 'rejoined' }>;

interface Parts {
  peer: Peer;
  send(signal: CallSignal): void;
  fetchIceServers(): Promise<IceServer[]>;
}

interface Negotiation {
  /** Only the caller offers, so offers never cross. Offering again looks for a new route. */
  offer(): Promise<void>;
  receive(signal: Handshake): Promise<void>;
}

/** Signals may overtake each other, so each offer starts a numbered round and stale ones are dropped. */
export function createNegotiation({ peer, send, fetchIceServers }: Parts): Negotiation {
  const earlyCandidates: IceCandidate[] = [];
  let round = 0;
  let hasTheirDescription = false;
  let lastStep: Promise<unknown> = Promise.resolve();

  function inTurn(step: () => Promise<void>): Promise<void> {
    const done = lastStep.then(step);
    lastStep = Promise.allSettled([done]);
    return done;
  }

  async function describe(type: 'offer' | 'answer'): Promise<void> {
    // Asked for in every round, since the relay's credentials run out.
    peer.setConfiguration({ iceServers: await fetchIceServers() });
    const { sdp = '' } =
      type === 'offer'
        ? await peer.createOffer({ iceRestart: round > 1 })
        : await peer.createAnswer();
    await peer.setLocalDescription({ type, sdp });
    send({ type, sdp, round });
  }

  async function take(signal: Handshake): Promise<void> {
    if (signal.type === 'candidate') {
      earlyCandidates.push(signal);
    } else {
      const { type, sdp } = signal;
      const isAwaited =
        type === 'offer' ? signal.round > round : signal.round === round && !hasTheirDescription;
      if (!isAwaited) return;
      round = signal.round;
      await peer.setRemoteDescription({ type, sdp });
      hasTheirDescription = true;
      if (type === 'offer') await describe('answer');
    }
    if (!hasTheirDescription) return;
    // One unusable route is no reason to give up on the others.
    await Promise.allSettled(earlyCandidates.splice(0).map((each) => peer.addIceCandidate(each)));
  }

  return {
    receive: (signal) => inTurn(() => take(signal)),
    offer: () =>
      inTurn(() => {
        round += 1;
        hasTheirDescription = false;
        return describe('offer');
      }),
  };
}
