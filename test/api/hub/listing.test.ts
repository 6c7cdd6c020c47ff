import { limits } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { ask, newChat } from './steps';

const app = useServer();

const names = async (viewer, query) =>
  (await viewer.call('searchAgents', { query })).items.map(({ name }) => name);

test('search ignores case and accents, and never reads the persona', async () => {
  const viewer = await app.signUp();
  const owner = await app.owner(
    { name: 'Crème', tagline: 'Pâtisserie at home', category: 'experts', persona: 'Marzipan' },
    { displayName: 'Søren Ærø' },
  );
  for (const q of ['CREME', 'cr', 'patisserie home', 'soren']) {
    expect(await names(viewer, { q })).toEqual(['Crème']);
  }
  for (const q of ['marzipan', '%']) expect(await names(viewer, { q })).toEqual([]);

  expect(await names(viewer, { category: 'experts' })).toEqual(['Crème']);
  expect(await names(viewer, { category: 'characters' })).toEqual([]);
  expect(await names(viewer, { category: 'friends' })).toEqual([]);
  await viewer.call('follow', { params: { id: owner.id } });
  expect(await names(viewer, { category: 'friends' })).toEqual(['Crème']);
});

test('one’s own, paused, closed and blocked agents are not listed', async () => {
  const name = 'Unlisted';
  const [viewer, paused, blocker, draft] = await Promise.all([
    app.owner({ name }),
    app.owner({ name }),
    app.owner({ name }),
    app.signUp(),
    app.owner({ name, openToChat: false }),
  ]);
  await paused.setAgent({ state: 'paused' });
  await blocker.call('block', { params: { id: viewer.id } });
  expect(await names(viewer, { q: name })).toEqual([]);
  for (const hidden of [blocker, draft]) {
    const { id } = await hidden.call('getMyAgent');
    await expect(viewer.call('getAgent', { params: { id } })).rejects.toMatchObject({
      status: 404,
    });
    await expect(ask(viewer, { id })).rejects.toMatchObject({ status: 404 });
  }
});

test('a minor’s agent is neither listed nor paid until their 18th birthday', async () => {
  const viewer = await app.signUp();
  const minor = await app.owner({ name: 'Seventeen' }, { birthDate: '2012-06-13' });
  await expect(minor.setAgent({ pricePerMessageCredits: 1 })).rejects.toMatchObject({
    code: 'adults_only',
  });
  expect(await names(viewer, { q: 'seventeen' })).toEqual([]);
  app.clock.set('2030-06-13T00:00:00Z');
  expect(await names(viewer, { q: 'seventeen' })).toEqual(['Seventeen']);
});

test.each([-1, 1.5, 1001])('%d is no price', async (pricePerMessageCredits) => {
  await expect(app.owner({ pricePerMessageCredits })).rejects.toMatchObject({
    code: 'price_invalid',
  });
});

test('each person who was answered has one rating, and the best rated come first', async () => {
  const { visitor, agent } = await newChat(app, { name: 'Best', pricePerMessageCredits: 0 });
  const other = await app.signUp();
  const rate = (person, stars) =>
    person.call('rateAgent', { params: { id: agent.id }, body: { stars } });
  await expect(rate(visitor, 5)).rejects.toMatchObject({ code: 'chat_to_rate' });
  await Promise.all([ask(visitor, agent), ask(other, agent)]);
  await Promise.all([rate(visitor, 1), rate(visitor, 2), rate(other, 4)]);
  expect(await rate(visitor, 5)).toMatchObject({ yourRating: 5, ratingAvg: 4.5, ratingCount: 2 });
  expect((await names(other, {}))[0]).toBe('Best');
});

test('pages hold each agent once', async () => {
  const [viewer] = await Promise.all(
    Array.from({ length: limits.pageSize + 3 }, () => app.owner({ name: 'Paged' })),
  );
  const first = await viewer.call('searchAgents', { query: { q: 'paged' } });
  const second = await viewer.call('searchAgents', {
    query: { q: 'paged', cursor: first.nextCursor },
  });
  expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(
    limits.pageSize + 2,
  );
});
