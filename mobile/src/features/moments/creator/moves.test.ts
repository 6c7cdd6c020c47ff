import { overlay } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { covers, handleOf, moved, pulled } from './moves';

const stage = { width: 360, height: 640 };
const middle = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const banner = { width: 200, height: 50 };

test('any moves leave an overlay that can be posted, with its handle on the stage', () => {
  const within = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const move = fc.record({
    x: within(-2, 2),
    y: within(-2, 2),
    scale: within(0, 9),
    rotation: within(-720, 720),
  });
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const at = moves.reduce(moved, middle);
      expect(overlay.safeParse({ kind: 'sticker', stickerId: 'sun', ...at }).success).toBe(true);
      const { x, y } = handleOf(banner, at, stage);
      expect(Math.min(x, y, stage.width - x, stage.height - y)).toBeGreaterThanOrEqual(22);
    }),
    { seed: 60 },
  );
});

test('a turned overlay is hit where it is drawn', () => {
  const slanted = { ...middle, rotation: 45 };
  expect(covers({ x: 240, y: 380 }, banner, slanted, stage)).toBe(true);
  expect(covers({ x: 240, y: 260 }, banner, slanted, stage)).toBe(false);
});

test('the handle scales and turns about the centre', () => {
  expect(pulled(middle, { x: 230, y: 320 }, { x: 180, y: 420 }, stage)).toEqual({
    ...middle,
    scale: 2,
    rotation: 90,
  });
});
