import { expect, it } from 'vitest';
import { initialsOf } from './initials';

it.each([
  ['Maya', 'M'],
  ['  theo   van der marsh ', 'TM'],
  ['E\u0301lodie (Roux)', 'ÉR'],
  ['🌿 Yuna Park 🌿', 'YP'],
  ['🌿', ''],
  ['', ''],
])('shortens "%s" to "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
