import { expect, it, vi } from 'vitest';
import { createNegotiation } from './negotiation';

function setUp() {
  const peer = {
    setConfiguration: vi.fn(),
    createOffer: vi.fn(async () => ({ sdp: 'mine' })),
    createAnswer: async () => ({ sdp: 'mine' }),
    setLocalDescription: vi.fn(),
    setRemoteDescription: vi.fn(),
    addIceCandidate: vi.fn(),
    close: vi.fn(),
  };
  const send = vi.fn();
  return { peer, send, ...createNegotiation({ peer, send, fetchIceServers: async () => [] }) };
}

it('holds a candidate that overtakes the offer', async () => {
  const { peer, send, receive } = setUp();
  await receive({ type: 'candidate', candidate: 'early', sdpMid: '0' });
  expect(peer.addIceCandidate).not.toHaveBeenCalled();
  await receive({ type: 'offer', sdp: 'theirs', round: 1 });
  expect(peer.addIceCandidate).toHaveBeenCalledOnce();
  expect(send).toHaveBeenCalledWith({ type: 'answer', sdp: 'mine', round: 1 });
});

it('takes only the answer to the latest offer, made with fresh credentials', async () => {
  const { peer, offer, receive } = setUp();
  await Promise.all([offer(), offer()]);
  await receive({ type: 'answer', sdp: 'stale', round: 1 });
  await receive({ type: 'answer', sdp: 'latest', round: 2 });
  expect(peer.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
  expect(peer.setConfiguration).toHaveBeenCalledTimes(2);
  expect(peer.setRemoteDescription.mock.calls).toEqual([[{ type: 'answer', sdp: 'latest' }]]);
});
