import { expect, test } from 'vitest';
import { titleFrom } from './title';

test.each([
  ['Mugs are €22.', 'Mugs are €22'],
  ['Prices:\r\nMugs €22', 'Prices'],
  [
    'Beginner classes run on Saturday mornings, starting at ten.',
    'Beginner classes run on Saturday mornings…',
  ],
  [`a${'🏺'.repeat(40)}`, `a${'🏺'.repeat(23)}…`],
])('%j is named %j', (text, title) => {
  expect(titleFrom(text)).toBe(title);
});
