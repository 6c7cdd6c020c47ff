import { beforeEach, expect, test, vi } from 'vitest';
import { soundPlayer } from './soundPlayer';
import { soundRecorder } from './soundRecorder';

const sound = vi.hoisted(() => new Proxy({}, { get: (made, name) => (made[name] ??= vi.fn()) }));
vi.mock('react-native-nitro-sound', () => ({
  createSound: () => sound,
  AudioEncoderAndroidType: {},
  OutputFormatAndroidType: {},
}));
vi.mock('react-native-blob-util', () => ({ default: { fs: { dirs: { CacheDir: '/My Cache' } } } }));
beforeEach(() => void vi.clearAllMocks());

test('a recording reports its level and ends as an M4A file', async () => {
  const onReport = vi.fn();
  const recording = await soundRecorder.start(onReport);
  sound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 100, currentMetering: -20 });

  expect(onReport).toHaveBeenCalledWith({ elapsedMs: 100, decibels: -20 });
  expect((await recording.stop()).uri).toMatch(/^file:\/\/\/My%20Cache\/.+\.m4a$/);
});

test('a sound that is interrupted while it loads is still stopped', async () => {
  const interruption = new AbortController();
  const { signal } = interruption;
  const playing = soundPlayer.play({ uri: 'note', fromMs: 0, onPosition: vi.fn(), signal });
  interruption.abort();
  await playing;

  expect(sound.stopPlayer).toHaveBeenCalledAfter(sound.startPlayer);
});
