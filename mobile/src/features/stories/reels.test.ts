import { expect, it } from 'vitest';
import { canBeSeen, findPlace } from './reels';

const reels = [['a1', 'a2'], ['b1'], ['c1', 'c2']];

it('ends a story at its last instant, unless it is a highlight', () => {
  const expiresAt = '2027-03-11T09:00:00Z';
  const end = Date.parse(expiresAt);
  expect(canBeSeen({ expiresAt, isHighlight: false }, end - 1)).toBe(true);
  expect(canBeSeen({ expiresAt, isHighlight: false }, end)).toBe(false);
  expect(canBeSeen({ expiresAt, isHighlight: true }, end)).toBe(true);
});

it('steps by story and by person', () => {
  expect(findPlace(reels, 'b1', reels.flat())).toMatchObject({
    previous: 'a2',
    next: 'c1',
    previousPerson: 'a1',
    nextPerson: 'c1',
  });
});

it('passes over stories that are gone', () => {
  expect(findPlace(reels, 'a2', ['a1', 'c2'])).toEqual({
    id: 'c2',
    reel: ['c2'],
    previous: 'a1',
    previousPerson: 'a1',
  });
  expect(findPlace(reels, 'b1', ['a1'])).toBeUndefined();
});
