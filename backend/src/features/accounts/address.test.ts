import { Refusal } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normaliseAddress } from './address';

const seed = 20270108;

test.each([
  ['  Maya.Lin@Example.COM ', 'maya.lin@example.com'],
  ['maya @example. com', 'maya@example.com'],
  ["o'neil+pots@example.co.uk", "o'neil+pots@example.co.uk"],
  ['jo@Müller.example', 'jo@xn--mller-kva.example'],
  ['+1 (415) 555-0132', '+14155550132'],
  ['(+44) 7700 900123', '+447700900123'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['0049 30/901820', '+4930901820'],
  ['+39 06 6982 1234', '+390669821234'],
  ['\u202a+1 415‑555‑0132\u202c', '+14155550132'],
  ['＋８１ ９０ １２３４ ５６７８', '+819012345678'],
])('%j is %s', (typed, address) => {
  expect(normaliseAddress(typed)).toBe(address);
});

test.each([
  ['(415) 555-0132', 'country_code_missing'],
  ['07700 900123', 'country_code_missing'],
  ['12', 'address_invalid'],
  ['+1 415', 'address_invalid'],
  ['+999 1234 5678', 'address_invalid'],
  ['maya', 'address_invalid'],
  ['maya@example', 'address_invalid'],
  ['maya lin@example.com', 'address_invalid'],
  ['maya@example.com, tom@example.com', 'address_invalid'],
  ['maya@example.com\r\nBcc: tom@example.com', 'address_invalid'],
])('%j is refused as %s', (typed, code) => {
  expect(() => normaliseAddress(typed)).toThrow(
    expect.objectContaining({ code, field: 'address' }),
  );
});

test('a phone number is the same however it is typed', () => {
  const numbers = fc.constantFrom('14155550132', '447700900123', '201001234567', '919876543210');
  const prefixes = fc.constantFrom('+', '00', '(+', ' + ', '＋');
  const zeros = fc.constantFrom('0', '٠', '۰', '०', '০', '๐', '０');
  const gaps = fc.array(fc.constantFrom('', ' ', '-', '.', '–', ') ', '\u00a0'), { maxLength: 11 });
  const property = fc.property(numbers, prefixes, zeros, gaps, (number, prefix, zero, gap) => {
    const spaced = prefix + [...number].map((digit, at) => digit + (gap[at] ?? '')).join('');
    const typed = spaced.replace(/\d/g, (digit) =>
      String.fromCharCode(zero.charCodeAt(0) + Number(digit)),
    );
    expect(normaliseAddress(typed)).toBe(`+${number}`);
  });
  fc.assert(property, { seed });
});

test('an email address is the same in any case and with spaces around it', () => {
  const spaces = fc.constantFrom('', ' ', '\t', '\n', '\u00a0', '\u200b');
  const property = fc.property(
    fc.mixedCase(fc.emailAddress()),
    spaces,
    spaces,
    (address, before, after) => {
      expect(normaliseAddress(before + address + after)).toBe(address.toLowerCase());
    },
  );
  fc.assert(property, { seed });
});

test('any text is refused with a reason, or gives an address that is already normal', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^(\+|00)[\d ()-]{8,16}$/),
    fc.emailAddress(),
  );
  const property = fc.property(texts, (text) => {
    let address;
    try {
      address = normaliseAddress(text);
    } catch (error) {
      return error instanceof Refusal;
    }
    return normaliseAddress(address) === address;
  });
  fc.assert(property, { seed, numRuns: 1000 });
});
