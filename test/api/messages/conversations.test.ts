import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';

const app = useServer();

async function writeTo(recipient: TestPerson, account = {}) {
  const sender = await app.signUp(account);
  const chat = await sender.open(recipient);
  await sender.send(chat, 'Hello!');
  return { id: chat.id };
}

const listOf = async (person: TestPerson, query = {}) =>
  (await person.call('listConversations', { query })).items;

test('two people have one conversation, even if both open it at once', async () => {
  const [maya, leo] = [await app.signUp(), await app.signUp()];
  const [hers, his] = await Promise.all([maya.open(leo), leo.open(maya)]);

  expect(hers).toMatchObject({ id: his.id, peer: { id: leo.id }, lastMessage: null });
  expect(his.peer.id).toBe(maya.id);
});

test('there is no conversation with yourself or with nobody', async () => {
  const maya = await app.signUp();
  await expect(maya.open(maya)).rejects.toMatchObject({ code: 'not_yourself' });
  await expect(maya.open({ id: randomUUID() })).rejects.toMatchObject({ status: 404 });
});

test('the list puts the latest first, and leaves out a conversation that was only opened', async () => {
  const maya = await app.signUp();
  await (await app.signUp()).open(maya);
  const first = await writeTo(maya);
  await app.advance(1);
  const second = await writeTo(maya);
  expect(await listOf(maya)).toMatchObject([second, first]);

  await app.advance(1);
  await maya.send(first, 'Hi!');
  expect(await listOf(maya)).toMatchObject([first, second]);
});

test('the list pages with nothing lost among conversations of one instant', async () => {
  const maya = await app.signUp();
  const chats = await Promise.all(Array.from({ length: 23 }, () => writeTo(maya)));

  const first = await maya.call('listConversations');
  const listed = [...first.items, ...(await listOf(maya, { cursor: first.nextCursor }))];
  expect(first.items).toHaveLength(20);
  expect(listed.map(({ id }) => id).sort()).toEqual(chats.map(({ id }) => id).sort());
});

test('the list pages in order, within a minute and across minutes', async () => {
  const maya = await app.signUp();
  const chats = [];
  for (let count = 0; count < 23; count++) {
    chats.unshift(await writeTo(maya));
    await app.advance(7000);
  }

  const first = await maya.call('listConversations');
  const rest = await listOf(maya, { cursor: first.nextCursor });
  expect([...first.items, ...rest]).toMatchObject(chats);
});

test('the list is searched by name or handle, and wildcards are plain text', async () => {
  const maya = await app.signUp();
  const ines = await writeTo(maya, { displayName: 'Ines Duarte', handle: 'clay_works' });
  await writeTo(maya);

  for (const q of ['DUARTE', ' clay', '_']) expect(await listOf(maya, { q })).toMatchObject([ines]);
  for (const q of ['%', '\\']) expect(await listOf(maya, { q })).toEqual([]);
});
