import { limits } from '@meanwhile/contract';
import type { LocalFile } from '../../device/files';
import type { SoundRecorder } from '../../device/sound';
import { normalize, resample, toLevel } from './levels';

/** Stopping takes a moment, and the file must still be within the limit. */
const LONGEST_MS = limits.voiceNoteSec * 1000 - 700;

export interface Meter {
  elapsedMs: number;
  levels: number[];
  /** Why the microphone is off. What it heard can still be finished or discarded. */
  halt?: 'full' | 'stopped';
}

export interface Recorded {
  file: LocalFile & { durationMs: number };
  waveform: number[];
}

/** One use of the microphone. */
export interface Take {
  halt(): void;
  /** Resolves with null if the microphone failed. */
  finish(): Promise<Recorded | null>;
  discard(): Promise<void>;
}

interface Observer {
  onMeter(meter: Meter): void;
  onFailure(): void;
}

export function startTake(recorder: SoundRecorder, { onMeter, onFailure }: Observer): Take {
  let meter: Meter = { elapsedMs: 0, levels: [] };
  let stopping: Promise<LocalFile | null> | undefined;

  const starting = recorder
    .start(({ elapsedMs, decibels }) => {
      if (stopping) return;
      meter = { elapsedMs, levels: [...meter.levels, toLevel(decibels)] };
      if (elapsedMs >= LONGEST_MS) halt('full');
      else onMeter(meter);
    })
    .catch(() => (stopping ? undefined : onFailure()));

  function stop(): Promise<LocalFile | null> {
    // Android refuses to stop a recorder that has heard nothing yet.
    stopping ??= starting.then((recording) => recording?.stop() ?? null).catch(() => null);
    return stopping;
  }

  function halt(reason: Meter['halt']): void {
    if (stopping) return;
    void stop();
    onMeter({ ...meter, halt: reason });
  }

  onMeter(meter);
  return {
    halt: () => halt('stopped'),
    async finish() {
      const file = await stop();
      const waveform = normalize(resample(meter.levels, limits.waveformLevels));
      return file && { file: { ...file, durationMs: meter.elapsedMs }, waveform };
    },
    async discard() {
      if (await stop()) await (await starting)?.erase();
    },
  };
}
