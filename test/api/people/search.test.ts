import { sql } from '@meanwhile/backend/src/db/database';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();
let viewer;

const search = (person, q, cursor?) => person.call('searchPeople', { query: { q, cursor } });
const handlesOf = (page) => page.items.map((item) => item.handle);
const found = async (person, q) => handlesOf(await search(person, q));

beforeAll(async () => {
  viewer = await app.signUp({ handle: 'viewer' });
  const names = {
    pepe: 'José Ángel Núñez',
    dane: 'Søren Weiß',
    olya: 'Ольга Петрова',
    greek: 'Οδυσσέας',
    ipek: 'İpek Işık',
    yamada: '山田太郎',
    sean: 'Seán O’Brien',
    real_one: '100% Real',
    realxone: '1000 Real',
  };
  for (const [handle, displayName] of Object.entries(names))
    await app.signUp({ handle, displayName });
});

test.each([
  ['JOSE', ['pepe']],
  [' jose\u0301   nunez ', ['pepe']],
  ['soren weiss', ['dane']],
  ['ОЛЬГА', ['olya']],
  ['ΟΔΥΣ', ['greek']],
  ['isik', ['ipek']],
  ['山田', ['yamada']],
  ["o'brien", ['sean']],
  ['j', ['pepe']],
  ['pe', ['pepe']],
  ['nez', ['pepe']],
  ['@PEP', ['pepe']],
  ['@jose', []],
  ['l_o', ['real_one']],
  ['_', ['real_one']],
  ['%', ['real_one']],
  ['100％', ['real_one']],
  ['\\', []],
  ["'; --", []],
  ['viewer', []],
])('%j finds %j', async (q, handles) => {
  expect(await found(viewer, q)).toEqual(handles);
});

test('a new name is found, and the old one is not', async () => {
  const renamed = await app.signUp({ handle: 'renamed', displayName: 'Caterpillar' });
  await renamed.call('updateMe', { body: { displayName: 'Bütterfly' } });
  expect(await found(viewer, 'butterfly')).toEqual(['renamed']);
  expect(await found(viewer, 'caterpillar')).toEqual([]);
});

test('blocks hide people in both directions, and a ban hides them from all', async () => {
  const [one, other, banned] = await Promise.all(
    ['hide_a', 'hide_b', 'hide_c'].map((handle) => app.signUp({ handle })),
  );
  await one.call('block', { params: { id: other.id } });
  await app.ctx.db.run(sql`UPDATE users SET status = 'banned' WHERE id = ${banned.id}`);

  expect(await found(viewer, 'hide_')).toEqual(['hide_a', 'hide_b']);
  expect(await found(one, 'hide_b')).toEqual([]);
  expect(await found(other, 'hide_')).toEqual([]);
  expect(await found(other, '')).not.toContain('hide_a');
});

test('pages give the exact handle, then those followed, then the rest, each once', async () => {
  const searcher = await app.signUp();
  const handles = Array.from({ length: 44 }, (_, index) => `a${index + 10}potter`);
  const followed = handles.filter((_, index) => index % 2);
  for (const handle of [...handles, 'potter']) {
    const { id } = await app.signUp({ handle });
    if (followed.includes(handle)) await searcher.call('follow', { params: { id } });
  }

  const pages = [await search(searcher, 'Potter')];
  while (pages.at(-1).nextCursor)
    pages.push(await search(searcher, 'Potter', pages.at(-1).nextCursor));

  expect(pages.map((page) => page.items.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(handlesOf)).toEqual([...new Set(['potter', ...followed, ...handles])]);
  expect(await found(searcher, '')).toEqual(followed.slice(0, 20));
});

test.each(['nonsense', '{"tier":1,"handle":"\\u0000"}'])(
  'the cursor %s is refused',
  async (key) => {
    await expect(search(viewer, '', Buffer.from(key).toString('base64url'))).rejects.toMatchObject({
      status: 422,
      field: 'cursor',
    });
  },
);
