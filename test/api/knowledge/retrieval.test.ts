import { minute } from '@meanwhile/backend/src/adapters/clock';
import { ModelFailure } from '@meanwhile/backend/src/adapters/model/modelFailure';
import { sql } from '@meanwhile/backend/src/db/database';
import { recall } from '@meanwhile/backend/src/features/knowledge/recall';
import { once } from 'node:events';
import { beforeEach, expect, test, vi } from 'vitest';
import { useServer } from '../../support/server';

const app = useServer();
const parking = 'Parking is free.';
const topics = [/parking|coche/i, /mug|taza/i, /kiln/i];
const byTopic = async (texts, order = topics) =>
  texts.map((text) => order.map((topic) => (topic.test(text) ? 1 : -0.1)));
let embedding;

beforeEach(async () => {
  embedding = app.ctx.models.embedding = { name: 'first', embed: vi.fn((texts) => byTopic(texts)) };
  await app.advance(minute);
});

async function taught(...texts) {
  const owner = await app.owner();
  const items = [];
  for (const text of [...texts, 'A mug costs €22.', 'Nothing else.']) {
    items.push(await owner.call('addKnowledge', { body: { kind: 'note', text } }));
  }
  await app.settle();
  const [{ id, agentId }] = items;
  const usual = {
    agentId,
    closeness: 'public',
    today: '2030-06-12',
    thread: [],
    fits: () => false,
  };
  return {
    find: async (question, inquiry = {}, ctx = app.ctx) =>
      (await recall(ctx, { ...usual, question, ...inquiry })).map((passage) => passage.text),
    edit: (body) => owner.call('updateKnowledge', { params: { id }, body }),
    remove: () => owner.call('deleteKnowledge', { params: { id } }),
    vectors: () => app.ctx.db.rows(sql`SELECT model FROM knowledge_vectors WHERE item_id = ${id}`),
  };
}

test('a question with no word in common finds its note by meaning', async () => {
  const { find } = await taught(parking);
  expect((await find('¿Dónde dejo el coche?'))[0]).toBe(parking);
});

test('a follow-up finds its note from the thread', async () => {
  const cafe = 'The rooftop cafe serves brunch until two on Sundays.';
  const { find } = await taught(
    cafe,
    'Closed on Sundays.',
    'No post on Sundays.',
    'I run on Sundays.',
  );
  expect((await find('and on Sundays?')).slice(0, 2)).not.toContain(cafe);
  const thread = ['When does the rooftop cafe serve brunch?', 'Until noon.'];
  expect((await find('and on Sundays?', { thread })).slice(0, 2)).toContain(cafe);
});

test('each question of a burst gets its passage', async () => {
  const classes = [1, 2, 3, 4].map((week) => `Beginner wheel classes, week ${week}.`);
  const { find } = await taught('Dogs may come.', ...classes);
  expect((await find('Any beginner wheel classes? Dogs?')).slice(0, 3)).toContain('Dogs may come.');
});

test('small knowledge goes in whole, without a call to the embedding model', async () => {
  const long = 'The kiln is hot. '.repeat(60).trim();
  const { find } = await taught(long);
  embedding.embed.mockClear();
  expect(await find('kiln', { fits: () => true })).toEqual([
    long,
    'Nothing else.',
    'A mug costs €22.',
  ]);
  expect(embedding.embed).not.toHaveBeenCalled();
});

test('another server’s warm cache serves nothing ended, narrowed, reworded or deleted', async () => {
  const { find, edit, remove, vectors } = await taught(parking);
  const otherServer = { ...app.ctx };
  const heard = (inquiry = {}) => find('parking', inquiry, otherServer);
  await edit({ endsOn: '2030-06-12' });
  expect(await heard()).toContain(parking);
  expect(await heard({ today: '2030-06-13' })).not.toContain(parking);

  await edit({ audience: 'followers' });
  expect(await heard()).not.toContain(parking);
  expect(await heard({ closeness: 'followers' })).toContain(parking);

  await edit({ text: 'Parking is €2.', audience: 'public' });
  expect(await heard()).toContain('Parking is €2.');
  expect(await heard()).not.toContain(parking);

  await remove();
  expect(await heard()).toHaveLength(2);
  expect(await vectors()).toEqual([]);
});

test.each([
  ['down', () => Promise.reject(new ModelFailure('Down.'))],
  ['slow', (_, signal) => once(signal, 'abort').then(() => signal.throwIfAborted())],
])('words go on alone while embeddings are %s', async (_, fault) => {
  const { find } = await taught(parking);
  embedding.embed.mockClear().mockImplementationOnce(fault);
  expect((await find('parking?'))[0]).toBe(parking);
  expect((await find('coche'))[0]).not.toBe(parking);
  expect(embedding.embed).toHaveBeenCalledOnce();

  await app.advance(minute);
  expect((await find('coche'))[0]).toBe(parking);
});

test('embedding resumes where it failed, through a restart', async () => {
  const { find, edit } = await taught('Soon.');
  const embedded = [];
  let room = 1;
  embedding.embed = async (texts) => {
    if (room-- <= 0) throw new ModelFailure('Down.');
    embedded.push(...texts);
    return byTopic(texts);
  };
  const firings = Array.from({ length: 600 }, (_, number) => `Firing number ${number}.`);
  await edit({ text: [...firings, parking].join('\n') });
  await app.settle();
  expect(embedded.join()).not.toContain(parking);

  room = Infinity;
  await app.restart();
  await app.advance(minute);
  expect(embedded.join('\n').split('\n')).toEqual([...firings, parking]);
  expect((await find('coche'))[0]).toContain(parking);
});

test.each([
  ['another name', 'second', topics.toReversed()],
  ['the same name and another size', 'first', [/none/, ...topics]],
])('knowledge is embedded again for a model with %s', async (_, name, order) => {
  const { find, vectors } = await taught(parking);
  app.ctx.models.embedding = { name, embed: (texts) => byTopic(texts, order) };
  expect((await find('parking?'))[0]).toBe(parking);

  await app.settle();
  expect((await find('coche'))[0]).toBe(parking);
  expect(await vectors()).toEqual([{ model: name }]);
});
