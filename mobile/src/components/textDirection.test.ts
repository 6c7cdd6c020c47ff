import { expect, it } from 'vitest';
import { isRightToLeft } from './textDirection';

it.each(['مرحبا Maya', '10:30 — שלום', '🌿 سلام'])('reads "%s" from the right', (text) => {
  expect(isRightToLeft(text)).toBe(true);
});

it.each(['Maya مرحبا', '你好', '10:30', ''])('reads "%s" from the left', (text) => {
  expect(isRightToLeft(text)).toBe(false);
});
