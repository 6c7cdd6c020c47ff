import { randomUUID } from 'node:crypto';
import { hour, minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { expect, test } from 'vitest';
import { promptOf, usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';

const app = useServer();

const greeting = async (visitor, { id }) => (await visitor.call('greet', { params: { id } })).text;

async function newProfile(account = {}) {
  const [owner, visitor] = await Promise.all([app.owner({ greeter: true }), app.signUp(account)]);
  return { owner, visitor, visit: () => greeting(visitor, owner) };
}

test('a visitor costs one model call, however often and however simultaneously they come', async () => {
  const { owner, visit } = await newProfile();
  expect(await Promise.all(Array.from({ length: 8 }, visit))).toEqual(Array(8).fill(usualReply));
  await app.advance(48 * hour);
  expect(await visit()).toBe(usualReply);
  expect(app.model.requests).toHaveLength(1);
  expect(await owner.activity()).toHaveLength(1);
});

test('neither the model nor the owner learns who looked', async () => {
  const { owner, visitor, visit } = await newProfile({ displayName: 'Zuleika', language: 'tr' });
  await owner.call('addCloseFriend', { params: { id: visitor.id } });
  await owner.call('addKnowledge', {
    body: { kind: 'note', text: 'For followers', audience: 'followers' },
  });
  await visit();
  expect(app.model.prompts[0]).not.toMatch(/Zuleika|"tr"|For followers/);

  const entries = await owner.activity();
  expect(entries).toMatchObject([
    { trigger: 'profile_visit', person: null, question: '', reply: usualReply },
  ]);
  expect(JSON.stringify([entries, await owner.events('thread:changed')])).not.toContain(visitor.id);

  await owner.call('block', { params: { id: visitor.id } });
  await app.ctx.db.run(sql`UPDATE users SET status = 'banned' WHERE id = ${visitor.id}`);
  expect(await owner.activity()).toEqual(entries);
});

test('a greeting notifies nobody and is no reply, whatever the model flags', async () => {
  const { owner, visitor, visit } = await newProfile();
  app.model.answer({ needsOwner: true, selfHarm: true });
  expect(await visit()).toBe(usualReply);
  expect(await owner.call('getAwaySummary')).toMatchObject({ answered: 0, needsYou: [] });
  for (const person of [owner, visitor]) {
    expect((await person.call('listNotifications')).items).toEqual([]);
  }
});

test('there is none on one’s own profile, or on a missing one', async () => {
  const { owner } = await newProfile();
  expect(await greeting(owner, owner)).toBeNull();
  expect(await greeting(owner, { id: randomUUID() })).toBeNull();
  expect(app.model.requests).toEqual([]);
});

const stops = Object.entries({
  'the switch': ({ owner }) => owner.setAgent({ greeter: false }),
  'a pause': ({ owner }) => owner.setAgent({ state: 'paused' }),
  'the owner’s block': ({ owner, visitor }) => owner.call('block', { params: { id: visitor.id } }),
  'the visitor’s block': ({ owner, visitor }) =>
    visitor.call('block', { params: { id: owner.id } }),
});

test.each(stops)('%s hides a greeting that was written', async (_, stop) => {
  const profile = await newProfile();
  await profile.visit();
  await stop(profile);
  expect(await profile.visit()).toBeNull();
});

test.each(stops)('%s cancels one that is being written, without a trace', async (_, stop) => {
  const profile = await newProfile();
  app.model.answer(() => stop(profile).then(() => ({})));
  expect(await profile.visit()).toBeNull();
  await app.settle();
  expect(await profile.owner.activity()).toEqual([]);
});

test('a failed model gives none, and is asked again only a minute later', async () => {
  const { visit } = await newProfile();
  app.model.fail();
  expect([await visit(), await visit()]).toEqual([null, null]);
  app.model.answer();
  await app.advance(minute);
  expect(app.model.requests).toHaveLength(1);
  expect(await visit()).toBe(usualReply);
});

test.each(
  Object.entries({
    deleted: (owner, params) => owner.call('deleteKnowledge', { params }),
    narrowed: (owner, params) =>
      owner.call('updateKnowledge', { params, body: { audience: 'followers' } }),
    edited: (owner, params) =>
      owner.call('updateKnowledge', { params, body: { text: 'No sale.' } }),
    ended: () => app.advance(72 * hour),
  }),
)('once a note is %s, the greeting that rested on it gives way to another', async (_, withdraw) => {
  const { owner, visit } = await newProfile();
  const text = 'Seconds are half price.';
  const endsOn = app.clock.in(24 * hour).slice(0, 10);
  const { id } = await owner.call('addKnowledge', { body: { kind: 'note', text, endsOn } });
  app.model.answer((request) => ({ reply: promptOf(request).includes(text) ? text : 'Welcome!' }));
  expect(await visit()).toBe(text);
  await withdraw(owner, { id });
  expect(await Promise.all([visit(), visit(), visit()])).toEqual(Array(3).fill('Welcome!'));
  expect(app.model.requests).toHaveLength(2);
});

test('only the owner can delete a greeting, and no other takes its place', async () => {
  const { owner, visitor, visit } = await newProfile();
  await visit();
  const params = { id: (await owner.activity())[0].outputMessageId };
  await expect(visitor.call('deleteGreeting', { params })).rejects.toMatchObject({ status: 404 });
  await owner.call('deleteGreeting', { params });
  await app.advance(hour);
  expect(await visit()).toBeNull();
  expect(await owner.activity()).toMatchObject([{ reply: null }]);
});
