import { clamp } from 'react-native-reanimated';

/** How far a finger moves before its touch is a drag. */
export const SLOP = 10;
/** How long a flick is taken to carry on. */
const GLIDE_SECONDS = 0.2;
const TURNING_SHARE = 0.2;
const OVERPULL_SHARE = 0.08;

/** A position in pages, which gives only a little past the first and the last. */
export function draggedTo(position: number, pages: number): number {
  'worklet';
  return clamp(position, -OVERPULL_SHARE, pages - 1 + OVERPULL_SHARE);
}

/** Whether a drag that has ended goes one page back, nowhere, or one page on. */
export function pagesTurned(translation: number, velocity: number, pageLength: number): number {
  'worklet';
  const travel = -(translation + velocity * GLIDE_SECONDS) / pageLength;
  return Math.abs(travel) > TURNING_SHARE ? Math.sign(travel) : 0;
}
