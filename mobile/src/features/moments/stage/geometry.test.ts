import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitStage } from './geometry';

const side = fc.integer({ min: 1, max: 3000 });

test('the stage is 9:16, fits whole, and touches two sides of its room', () => {
  fc.assert(
    fc.property(side, side, (width, height) => {
      const stage = fitStage({ width, height });
      expect(stage.width / stage.height).toBeCloseTo(9 / 16);
      expect(Math.min(width - stage.width, height - stage.height)).toBeCloseTo(0);
    }),
    { seed: 916 },
  );
});
