import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readCsv } from './csv';

const table = [
  ['Item', 'Price'],
  ['Mug, large', '22,50'],
  ['Bowl; 6" wide', '30,00'],
];
const lines = ['Item: Mug, large | Price: 22,50', 'Item: Bowl; 6" wide | Price: 30,00'];

test('separators, quotes, a title and empty rows leave the rows as they are', () => {
  const layout = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    quotes: fc.boolean(),
    hasHint: fc.boolean(),
    titles: fc.subarray(['Price list', 'Spring, 2027']),
    gap: fc.constantFrom([], [['']], [['', '']]),
  });
  fc.assert(
    fc.property(layout, ({ titles, gap, hasHint, ...options }) => {
      const rows = [...titles.map((title) => [title]), ...table].flatMap((row) => [row, ...gap]);
      const text = rows.map((row) => Papa.unparse([row], options)).join('\n');
      const hint = hasHint ? `sep=${options.delimiter}\n` : '';
      expect(readCsv(hint + text).split('\n')).toEqual([...titles, ...lines]);
    }),
    { seed: 1 },
  );
});

test.each([
  ['no header', 'Mug,22\nBowl,30', 'Mug | 22\nBowl | 30'],
  [
    'a row of units',
    'Item,Price,Height\n,€,(cm)\nMug,22,9',
    'Item: Mug | Price €: 22 | Height (cm): 9',
  ],
  ['one column', 'Mug\nBowl', 'Mug\nBowl'],
  ['years as names', ',2026,2027\nMug,20,22', 'Mug | 2026: 20 | 2027: 22'],
  [
    'empty cells',
    'Item,Size,Price\nMug,,22\nJug,L,40,new',
    'Item: Mug | Price: 22\nItem: Jug | Size: L | Price: 40 | new',
  ],
  [
    'a second table',
    'Item,Price\nMug,22\n\nClasses\nDay,Seats\nMonday,6',
    'Item: Mug | Price: 22\nClasses\nDay: Monday | Seats: 6',
  ],
])('a table with %s', (_, csv, text) => {
  expect(readCsv(csv)).toBe(text);
});

test('a quote that would swallow the rows below is refused with its row', () => {
  expect(() => readCsv('Item,Price\n"Mug,22\nBowl,30')).toThrow('row 2');
});
