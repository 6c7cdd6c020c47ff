import { limits } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { RecordingReport } from '../../device/sound';
import { startTake } from './take';

function begin(opening = Promise.resolve()) {
  const file = { uri: 'note', name: 'note.m4a', mimeType: 'audio/mp4' };
  const recording = { stop: vi.fn(async () => file), erase: vi.fn(async () => undefined) };
  const observer = { onMeter: vi.fn(), onFailure: vi.fn() };
  let report!: (report: RecordingReport) => void;
  const start = (onReport: typeof report) => {
    report = onReport;
    return opening.then(() => recording);
  };
  return { take: startTake({ start }, observer), report, ...recording, ...observer };
}

test('it stops by itself within the limit, and keeps what it heard', async () => {
  const { take, report, stop, onMeter } = begin();
  for (let elapsedMs = 0; elapsedMs < 310_000; elapsedMs += 100)
    report({ elapsedMs, decibels: -9 });

  expect(onMeter.mock.lastCall?.[0].halt).toBe('full');
  await vi.waitFor(() => expect(stop).toHaveBeenCalled());
  expect((await take.finish())?.file.durationMs).toBe(299_300);
  expect(stop).toHaveBeenCalledOnce();
});

test('a take discarded before the microphone opened still closes it', async () => {
  const { take, stop, erase } = begin();
  await take.discard();
  expect(stop).toHaveBeenCalledOnce();
  expect(erase).toHaveBeenCalledOnce();
});

test('a microphone that does not open is reported', async () => {
  const { take, onFailure } = begin(Promise.reject(new Error('Busy')));
  await vi.waitFor(() => expect(onFailure).toHaveBeenCalledOnce());
  expect(await take.finish()).toBeNull();
});

test('any sound gives a waveform that the server takes', async () => {
  const sounds = fc.array(fc.double({ noNaN: true }), { maxLength: 200, size: 'max' });
  const property = fc.asyncProperty(sounds, async (heard) => {
    const { take, report } = begin();
    heard.forEach((decibels, index) => report({ elapsedMs: index * 100, decibels }));
    const waveform = (await take.finish())?.waveform;
    expect(waveform?.filter((level) => level >= 0 && level <= 100)).toHaveLength(
      limits.waveformLevels,
    );
  });
  await fc.assert(property, { seed: 4 });
});
