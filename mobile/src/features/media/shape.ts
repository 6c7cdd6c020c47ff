import type { Media } from '@meanwhile/contract';

/** Width over height, kept within bounds. An unmeasured picture counts as square. */
export function aspectRatioOf(
  { width, height }: Pick<Media, 'width' | 'height'>,
  { tallest, widest }: { tallest: number; widest: number },
): number {
  return Math.min(Math.max(width && height ? width / height : 1, tallest), widest);
}
