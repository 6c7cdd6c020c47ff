import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { constants, deflateRawSync } from 'node:zlib';
import { day } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { readerCaps, runReader } from '@meanwhile/backend/src/features/documents/runReader';
import { limits } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { upload } from '../uploads/steps';
import { addFile, onePagePdf } from './documents';

const app = useServer();
const megabyte = 1024 * 1024;

const add = (owner, { id }, fields = {}) =>
  owner.call('addKnowledge', { body: { kind: 'file', uploadId: id, ...fields } });
const note = (owner, text, title?) =>
  owner.call('addKnowledge', { body: { kind: 'note', text, title } });
const edit = (owner, { id }, body) => owner.call('updateKnowledge', { params: { id }, body });
const isStored = async ({ url }) => (await fetch(url, { method: 'HEAD' })).ok;

test('a file is added whole, listed by its start, and edited without losing text', async () => {
  const owner = await app.signUp();
  const text = `${'Clay and glaze. '.repeat(20_000)}Crème brûlée`;
  const title = '价目表 été.txt';
  const file = await addFile(owner, title, text, { endsOn: '2030-01-31' });
  const bytes = Buffer.byteLength(text);
  expect(file).toMatchObject({ kind: 'file', title, text, bytes, endsOn: '2030-01-31' });
  expect(await (await fetch(String(file.fileUrl))).text()).toBe(text);

  const renamed = await edit(owner, file, { title: 'Menu', audience: 'followers' });
  expect(renamed).toEqual({
    ...file,
    title: 'Menu',
    audience: 'followers',
    text: text.slice(0, limits.filePreviewLength),
  });
  expect(await owner.call('listKnowledge', { query: { q: 'CREME menu' } })).toEqual({
    items: [renamed],
    nextCursor: null,
    usage: { items: 1, bytes },
  });
  expect(await edit(owner, file, { title: '', endsOn: null })).toMatchObject({
    title,
    endsOn: null,
  });
  await expect(edit(owner, file, { text: 'Less' })).rejects.toMatchObject({ field: 'text' });
  for (const endsOn of ['2030-02-30', '0000-01-01', '31/01/2030']) {
    await expect(edit(owner, file, { endsOn })).rejects.toMatchObject({ code: 'end_date_invalid' });
  }
});

test('search ignores case and accents, takes signs as typed, and follows edits', async () => {
  const [owner, other] = await Promise.all([app.signUp(), app.signUp()]);
  const found = async (q) =>
    (await owner.call('listKnowledge', { query: { q } })).items.map(({ title }) => title);
  await note(other, 'Lodz', 'Theirs');
  await note(owner, 'Große Straße, МОСКВА, 陶艺课', 'Łódź');
  const sale = await note(owner, '20% off', 'Sale');

  for (const q of ['lodz', 'STRASSE', 'москва', '陶艺']) expect(await found(q)).toEqual(['Łódź']);
  expect(await found('%')).toEqual(['Sale']);
  await edit(owner, sale, { text: 'Over' });
  expect([await found('%'), await found('over')]).toEqual([[], ['Sale']]);
});

test('a web page is served only as a download', async () => {
  const { url } = await upload(await app.signUp(), '<html><script>run()</script>', 'page.html');
  expect(Object.fromEntries((await fetch(url)).headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  });
});

test('a stored file goes with its last item, or after a day if it never had one', async () => {
  const [owner, other] = await Promise.all([app.signUp(), app.signUp()]);
  const [used, unused] = [
    await upload(owner, 'Mugs', 'a.txt'),
    await upload(owner, 'Jugs', 'b.txt'),
  ];
  const clientId = randomUUID();
  const [first, repeated, second] = await Promise.all(
    [{ clientId }, { clientId }, {}].map((fields) => add(owner, used, fields)),
  );
  expect(repeated).toEqual(first);
  await expect(add(other, used)).rejects.toMatchObject({ status: 404 });

  await owner.call('deleteKnowledge', { params: { id: first.id } });
  await app.advance(day);
  expect([await isStored(used), await isStored(unused)]).toEqual([true, false]);

  await owner.call('deleteKnowledge', { params: { id: second.id } });
  await app.settle();
  expect(await isStored(used)).toBe(false);
});

test('parallel files stop at the size limit', async () => {
  const owner = await app.signUp();
  const large = await note(owner, 'a');
  await app.ctx.db.run(sql`
    UPDATE knowledge_items SET text = repeat('a', ${limits.knowledgeBytes - 9}) WHERE id = ${large.id}`);

  const outcomes = await Promise.all(
    ['Mugs', 'Jugs', 'Cups', 'Pots'].map((text) =>
      addFile(owner, 'a.txt', text).then(
        ({ kind }) => kind,
        ({ code }) => code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['file', 'file', 'knowledge_full', 'knowledge_full']);
});

test('reading stops at the time cap, and at the memory cap for a file that unpacks to a gigabyte', async () => {
  const block = deflateRawSync(Buffer.alloc(megabyte, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const drawing = `\x78\x9c${block.toString('latin1').repeat(1024)}\x03\x00`;
  const packed = onePagePdf({ drawing, filter: '/Filter /FlateDecode' });

  expect(
    await Promise.all([
      runReader(app.ctx, 'pdf', Readable.from(packed), { ms: day, memoryBytes: 256 * megabyte }),
      runReader(app.ctx, 'pdf', Readable.from(packed), { ...readerCaps, ms: 1 }),
    ]),
  ).toEqual(Array(2).fill({ code: 'file_too_complex' }));
});
