import fc from 'fast-check';

const someId = '00000000-0000-0000-0000-000000000000';
const numbers = [-1, 2 ** 31 - 1, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER];
const texts = ['a\0b', 'a\ud800b'];
const instants = [
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.9999999Z',
  `2030-01-01T00:00:00.${'1'.repeat(140)}Z`,
];

/** Each is tried in every place of every request. */
export const badValues = [
  ...[undefined, null, true, [], { toString: 1 }],
  ...[...numbers, 1e308, 5e-324],
  ...[...texts, '\0', '__proto__', `%_\\'":*&|!(`, '0000-01-01', 'a'.repeat(30_000)],
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
];

export const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom('\0', '\ud83d', '\ude00', ' ', 'a', '\\') }),
  fc.maxSafeInteger(),
);

const asCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** Shaped like real cursors, so that they reach the query. */
export const forgedCursors = [
  ...numbers.flatMap((n) => [n, [n, n], [n, n, n], [n, someId], [n, 'a'], ['newer', n]]),
  ...numbers.map((n) => ['2030-01-01T00:00:00.000Z', n]),
  ...[...instants, ...texts].flatMap((text) => [text, [text, 1], [1, text], [text, someId]]),
  ...numbers.flatMap((n) => [
    { queue: [n], picked: [n], before: null },
    { tier: n, handle: 'a' },
  ]),
  ...[...instants, ...texts].flatMap((text) => [
    { queue: [], picked: [], before: [text, 1] },
    { followedAt: text, id: someId },
    { tier: 1, handle: text },
  ]),
].map(asCursor);

export const anyCursor = fc
  .oneof(
    fc.array(fc.constantFrom(...numbers, ...texts, someId, true), { maxLength: 4 }),
    fc.jsonValue({ maxDepth: 2 }),
  )
  .map(asCursor);
