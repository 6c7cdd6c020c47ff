import { expect, test } from 'vitest';
import { fold } from './fold';

test.each([
  ['a short text', 'Up at 4 for this.', null],
  ['many words', 'glazes '.repeat(80), `${'glazes '.repeat(34).trim()}…`],
  ['many lines', '1\n2\n3\n4\n5\n6\n7\n8', '1\n2\n3\n4\n5\n6…'],
  ['emoji with no spaces', '🌋'.repeat(400), `${'🌋'.repeat(240)}…`],
])('folding %s', (_case, text, opening) => {
  expect(fold(text)).toBe(opening);
});
