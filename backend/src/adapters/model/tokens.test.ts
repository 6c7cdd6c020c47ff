import { expect, test } from 'vitest';
import { estimateTokens } from './tokens';

test.each([
  ['the studio opens at ten', 6],
  ['2030-06-12', 10],
  ['陶艺课', 6],
  ['مرحبا', 5],
  ['הסטודיו נפתח בעשר בבוקר', 29],
  ['Xưởng gốm mở cửa lúc mười giờ sáng', 32],
  ['👩‍👩‍👧', 18],
])('%s counts as at least %i tokens, and under twice that', (text, least) => {
  expect(estimateTokens(text)).toBeGreaterThanOrEqual(least);
  expect(estimateTokens(text)).toBeLessThan(least * 2);
});
