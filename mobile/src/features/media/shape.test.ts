import { expect, it } from 'vitest';
import { aspectRatioOf } from './shape';

it.each([
  [1500, 1000, 1.5],
  [9000, 1000, 2],
  [100, 4000, 0.75],
  [null, null, 1],
  [640, 0, 1],
])('frames %s by %s at %s', (width, height, ratio) => {
  expect(aspectRatioOf({ width, height }, { tallest: 0.75, widest: 2 })).toBe(ratio);
});
