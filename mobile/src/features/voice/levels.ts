export const LOUDEST = 100;
const SILENCE_DECIBELS = -55;

/** From 0 for silence to `LOUDEST`. */
export function toLevel(decibels: number): number {
  return Math.round(LOUDEST * Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS)));
}

/** Exactly `count` levels, each the mean of its stretch. */
export function resample(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    const total = levels.slice(start, end).reduce((sum, level) => sum + level, 0);
    return Math.round(total / (end - start));
  });
}

/** Scaled up so that a quiet voice draws as clearly as a loud one. */
export function normalize(levels: number[]): number[] {
  const peak = Math.max(LOUDEST / 4, ...levels);
  return levels.map((level) => Math.round((level / peak) * LOUDEST));
}

/** The last `count` levels, with silence before the first. */
export function latest(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => levels[levels.length - count + index] ?? 0);
}
