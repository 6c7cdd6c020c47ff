import { Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import { mediaDevices } from 'react-native-webrtc';
import { beforeEach, expect, it, vi } from 'vitest';
import { calling } from './calling';
import ongoingCall from './specs/NativeOngoingCallAndroid';

const spies = vi.hoisted(
  () => () => new Proxy({}, { get: (made, key) => (made[key] ??= vi.fn()) }),
);
vi.mock('react-native', () => ({ Platform: {}, Vibration: spies() }));
vi.mock('react-native-incall-manager', () => ({ default: spies() }));
vi.mock('react-native-webrtc', () => ({ mediaDevices: spies() }));
vi.mock('./specs/NativeOngoingCallAndroid', () => ({ default: spies() }));
vi.mock('react-native-permissions', () => ({
  PERMISSIONS: { ANDROID: { BLUETOOTH_CONNECT: 'bluetooth' } },
  request: vi.fn(async () => 'denied'),
}));

const track = { stop: vi.fn() };
const stream = { getTracks: () => [track], release: vi.fn() };

beforeEach(() => {
  vi.clearAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 31 });
  mediaDevices.getUserMedia.mockResolvedValue(stream);
});

it('holds the microphone, the sound and the service until it is released', async () => {
  const capture = await calling.capture('video');
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(ongoingCall.start).toHaveBeenCalledOnce();

  capture.release();
  for (const end of [track.stop, stream.release, InCallManager.stop, ongoingCall.stop]) {
    expect(end).toHaveBeenCalledOnce();
  }
});

it.each([
  ['android', 31, 1],
  ['android', 30, 0],
  ['ios', '18.0', 0],
])('on %s %s asks for headsets %i times, and goes on without them', async (OS, Version, times) => {
  Object.assign(Platform, { OS, Version });
  await calling.capture('voice');
  expect(request).toHaveBeenCalledTimes(times);
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'audio' });
});

it('takes over nothing when the microphone does not start', async () => {
  mediaDevices.getUserMedia.mockRejectedValue(new Error('busy'));
  await expect(calling.capture('voice')).rejects.toThrow('busy');
  expect(InCallManager.start).not.toHaveBeenCalled();
  expect(ongoingCall.start).not.toHaveBeenCalled();
});

it('vibrates only for an incoming call, until the ringing stops', () => {
  calling.ring('outgoing')();
  expect(InCallManager.stopRingback).toHaveBeenCalledOnce();
  expect(Vibration.vibrate).not.toHaveBeenCalled();

  calling.ring('incoming')();
  expect(InCallManager.stopRingtone).toHaveBeenCalledOnce();
  expect(Vibration.cancel).toHaveBeenCalledAfter(Vibration.vibrate);
});

it.each([
  ['voice', true, [true]],
  ['voice', false, [null]],
  ['video', false, [null, false]],
])('in a %s call, routes a speaker that is set to %s by %j', async (mode, isOn, flags) => {
  await calling.capture(mode);
  calling.setSpeaker(isOn);
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls.flat()).toEqual(flags);
});
