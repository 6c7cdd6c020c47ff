import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ceilingFor } from './scale';

it.each([
  [0, 10],
  [10, 10],
  [11, 20],
  [245, 300],
  [801, 1000],
])('puts the top of a chart that reaches %i at %i', (highest, top) => {
  expect(ceilingFor(highest)).toBe(top);
});

it('fits the highest bar in the upper half, under whole-numbered lines', () => {
  fc.assert(
    fc.property(fc.integer({ min: 6, max: 10_000_000 }), (highest) => {
      const top = ceilingFor(highest);
      expect(top).toBeGreaterThanOrEqual(highest);
      expect(top).toBeLessThan(2 * highest);
      expect(top % 2).toBe(0);
    }),
    { seed: 7 },
  );
});
