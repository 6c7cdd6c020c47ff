import type { Call } from '@meanwhile/contract';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { RequestFailed } from '../../../api/failure';
import type { CallServices } from './CallSession';
import { createSwitchboard } from './switchboard';

const theo = { id: 'theo', handle: 'theo', displayName: 'Theo', avatarUrl: null };
const call = { id: 'call', caller: theo, mode: 'voice', state: 'ringing' } as Call;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUp() {
  const [release, stopRinging, request, notify] = [vi.fn(), vi.fn(), vi.fn(), vi.fn()];
  const capture = vi.fn(async () => ({ stream: {}, release }));
  const services = { realtime: { request, notify }, calling: { capture, ring: () => stopRinging } };
  const board = createSwitchboard(services as unknown as CallServices);
  return { board, capture, release, stopRinging, request, notify };
}

it('rings with the other person’s call when two calls cross', async () => {
  const { board, request, release } = setUp();
  request.mockImplementation(async () => {
    board.onInvite(call);
    throw new RequestFailed({ code: 'already_in_call' });
  });
  board.place(theo, 'video');
  await vi.advanceTimersByTimeAsync(0);
  expect(board.view()).toMatchObject({ phase: 'incoming', mode: 'voice' });
  expect(release).toHaveBeenCalledOnce();
});

it('stops ringing, and leaves the call alone, once another phone answers', () => {
  const { board, stopRinging, notify } = setUp();
  board.onInvite(call);
  board.onAnsweredOrEnded({ ...call, state: 'active' });
  expect(board.view()?.phase).toBe('elsewhere');
  board.dismiss();
  expect(stopRinging).toHaveBeenCalledOnce();
  expect(notify).not.toHaveBeenCalled();
});

it('releases a microphone that opens after hanging up, and rings nobody', async () => {
  const { board, release, request } = setUp();
  board.place(theo, 'voice');
  board.dismiss();
  await vi.advanceTimersByTimeAsync(0);
  expect(release).toHaveBeenCalledOnce();
  expect(request).not.toHaveBeenCalled();
});

it('ends a call that was hung up while its invitation was on the way', async () => {
  const { board, request, notify } = setUp();
  request.mockImplementation(async () => {
    board.dismiss();
    return { call };
  });
  board.place(theo, 'voice');
  await vi.advanceTimersByTimeAsync(0);
  expect(notify).toHaveBeenCalledWith('call:end', { callId: call.id });
});

it('says so when the microphone does not start', async () => {
  const { board, capture } = setUp();
  capture.mockRejectedValue(new Error('In use'));
  board.place(theo, 'voice');
  await vi.advanceTimersByTimeAsync(0);
  expect(board.view()).toMatchObject({ phase: 'failed', failure: 'noCapture' });
});

it('stops ringing by itself if the server is never heard from again', async () => {
  const { board, stopRinging, notify } = setUp();
  board.onInvite(call);
  await vi.runAllTimersAsync();
  expect(board.view()?.phase).toBe('missed');
  expect(stopRinging).toHaveBeenCalledOnce();
  expect(notify).not.toHaveBeenCalledWith('call:end', expect.anything());
});
