import { limits } from '@meanwhile/contract';
import { expect, it } from 'vitest';
import { fullness, hasEnded } from './measures';

it('ends an item only after its last day', () => {
  expect(hasEnded('2027-03-03', '2027-03-03')).toBe(false);
  expect(hasEnded('2027-03-03', '2027-03-04')).toBe(true);
  expect(hasEnded(null, '2027-03-04')).toBe(false);
});

it('fills the meter by the nearer limit', () => {
  expect(fullness({ items: 100, bytes: 10 })).toBe(0.5);
  expect(fullness({ items: 1, bytes: limits.knowledgeBytes })).toBe(1);
});
