import { makePdf } from '@meanwhile/dev/seed/pdf';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { canvas } from '../uploads/steps';
import { addFile, excelFile, onePagePdf, wordFile } from './documents';

const app = useServer();

const word = wordFile('Our prices', [
  ['Item', 'Price'],
  ['Mug', '€22'],
]);
const form = onePagePdf({
  drawing: `BT /F1 12 Tf 16 TL 56 790 Td (Every mug is thrown by hand and fin-) ' (ished twice.) ' ET
    BT /F1 12 Tf 16 TL 320 790 Td (Bowls are too.) ' (So are jugs.) ' ET`,
  fields: ['/FT /Tx /T (Name) /V (Maya)', '/FT /Btn /T (Gift wrap) /V /Off'],
});
const classes = excelFile('Classes', [
  ['Spring term'],
  [],
  ['Class', 'Day', 'Starts', 'Fee'],
  ['Wheel', { days: 46_447 }, { days: 0.4375 }, 0.1 + 0.2],
]);
const page = `<!doctype html><style>p{}</style><nav>Home</nav><h1>Prices</h1><script>run()</script>
  <table><tr><th>Item<th>Size<th>Price<tr><td rowspan=2>Mug<td>S<td>&euro;18<tr><td>L<td>&euro;22</table>`;
const hash = `<${'ab'.repeat(32)}>`;
const locked = onePagePdf({
  trailer: `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`,
});
const container = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 1024);

test.each([
  ['a-pdf-named.txt', makePdf(['Mug (large) €22', 'Bowl £30']), 'Mug (large) €22\nBowl £30'],
  [
    'form.pdf',
    form,
    'Every mug is thrown by hand and finished twice.\nBowls are too.\nSo are jugs.\nName: Maya',
  ],
  ['prices.docx', word, 'Our prices\n\nItem: Mug | Price: €22'],
  [
    'classes.xlsx',
    classes,
    'Classes\nSpring term\nClass: Wheel | Day: 2027-03-01 | Starts: 10:30 | Fee: 0.3',
  ],
  [
    'PRICES.TSV',
    Buffer.from('\ufeff品名\t价格\r\n茶杯\t22\r\n', 'utf16le'),
    '品名: 茶杯 | 价格: 22',
  ],
  [
    'saved-page',
    page,
    'Prices\n\nItem: Mug | Size: S | Price: €18\nItem: Mug | Size: L | Price: €22',
  ],
  [
    'gifts.md',
    'GIFT CARDS\r\n\r\n\r\n\x1b[32mFrom the café, **€10**.',
    'GIFT CARDS\n\nFrom the café, **€10**.',
  ],
])('%s is read', async (name, bytes, text) => {
  expect(await addFile(await app.signUp(), name, bytes)).toMatchObject({ title: name, text });
});

test.each([
  ['scan.pdf', 'file_no_text', makePdf([])],
  ['photo.jpg', 'file_no_text', await canvas().jpeg().toBuffer()],
  ['empty.txt', 'file_no_text', ''],
  ['locked.pdf', 'file_locked', locked],
  [
    'locked.docx',
    'file_locked',
    Buffer.concat([container, Buffer.from('EncryptedPackage', 'utf16le')]),
  ],
  ['old.doc', 'file_format_unknown', container],
  ['letter.rtf', 'file_format_unknown', '{\\rtf1 Hello}'],
  ['drawing.svg', 'file_format_unknown', '<?xml version="1.0"?><svg width="9" height="9"/>'],
  ['noise.txt', 'file_format_unknown', Uint8Array.from({ length: 999 }, (_, at) => at * 37)],
  ['half.pdf', 'file_damaged', makePdf(['Mug']).subarray(0, 60)],
  ['half.docx', 'file_damaged', word.subarray(0, -200)],
])('%s is refused with %s, and adds nothing', async (name, code, bytes) => {
  const owner = await app.signUp();
  await expect(addFile(owner, name, bytes)).rejects.toMatchObject({ status: 422, code });
  expect((await owner.call('listKnowledge')).usage).toEqual({ items: 0, bytes: 0 });
});

test.each(['hidden', 'veryHidden'])(
  'a %s sheet, and hidden rows and columns, are not read',
  async (copy) => {
    const table = [
      [],
      ['', 'Item', 'Cost', 'Supplier', 'Price'],
      [],
      ['', 'Vase', 9, 'Ash', 60],
      ['', 'Mug', 4, 'Birch', 22],
    ];
    const book = excelFile('Cups &amp; more', table, { row: 4, columns: [3, 4], copy });
    const { text } = await addFile(await app.signUp(), 'prices.xlsx', book);
    expect(text).toBe('Cups & more\nItem: Mug | Price: 22');
  },
);
