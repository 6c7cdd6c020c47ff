import { limits } from '@meanwhile/contract';

const sampleRate = 16_000;
const beatSamples = sampleRate * 0.45;
const lowD = 146.83;
// Up and down the Hijaz scale, in semitones.
const melody = [0, 1, 4, 5, 7, 8, 7, 5, 4, 5, 4, 1, 0];
const ringingBeats = 3;

function pluck(semitones: number, seconds: number): number {
  const phase = 2 * Math.PI * lowD * 2 ** (semitones / 12) * seconds;
  return [1, 2, 3, 4, 5].reduce(
    (sum, overtone) =>
      sum + (Math.sin(phase * overtone) * Math.exp(-seconds * (2 + 2 * overtone))) / overtone,
    0,
  );
}

/** Mono, 16 bits a sample. */
function toWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF');
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate * 2, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, at) => wav.writeInt16LE(Math.round(sample * 0x7fff), 44 + at * 2));
  return wav;
}

export function recordSilence(seconds: number): Buffer {
  return toWav(new Array<number>(seconds * sampleRate).fill(0));
}

/** A beginner's scale on the oud. */
export function recordTune(): { wav: Buffer; waveform: number[] } {
  const samples = new Array<number>((melody.length + ringingBeats - 1) * beatSamples).fill(0);
  melody.forEach((semitones, beat) => {
    const force = 0.28 + 0.1 * Math.sin(beat * 2);
    for (let offset = 0; offset < ringingBeats * beatSamples; offset++) {
      const at = beat * beatSamples + offset;
      samples[at] = (samples[at] ?? 0) + force * pluck(semitones, offset / sampleRate);
    }
  });

  const span = samples.length / limits.waveformLevels;
  const peaks = Array.from({ length: limits.waveformLevels }, (_, level) =>
    Math.max(...samples.slice(level * span, (level + 1) * span)),
  );
  const waveform = peaks.map((peak) => Math.round((100 * peak) / Math.max(...peaks)));
  return { wav: toWav(samples), waveform };
}
