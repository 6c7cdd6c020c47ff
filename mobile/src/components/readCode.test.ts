import { expect, it } from 'vitest';
import { readCode } from './readCode';

it.each([
  ['adds a typed digit', '123', '12', '123'],
  ['drops a deleted digit', '12', '123', '12'],
  ['keeps only the digits of a paste', 'Code: 123 456.', '', '123456'],
  ['ignores a seventh digit', '1234567', '123456', '123456'],
  ['replaces a wrong code with a pasted one', '111111654321', '111111', '654321'],
  ['replaces half a code with a pasted one', '65654321', '65', '654321'],
])('%s', (_case, text, previous, code) => {
  expect(readCode(text, previous, 6)).toBe(code);
});
