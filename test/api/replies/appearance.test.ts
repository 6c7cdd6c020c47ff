import { minute } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();

const listOf = async (person: TestPerson) => (await person.call('listConversations')).items;

test('both people see the badge on the live message, in history and in the preview', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  await ask();
  await app.advance(theWait);

  const badged = { byAgent: true, senderId: owner.id };
  for (const person of [owner, visitor]) {
    expect((await person.events('message:new')).at(-1)).toMatchObject(badged);
    expect(await person.messages(chat)).toMatchObject([{ byAgent: false }, badged]);
    expect(await listOf(person)).toMatchObject([{ lastMessage: badged }]);
  }
});

test('its reply marks nothing as read', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  await ask();
  await app.advance(theWait);

  expect(await owner.view(chat)).toMatchObject({ unreadCount: 1, readSeq: 0 });
  expect(await owner.call('countUnread')).toEqual({ conversations: 1 });
  expect(await visitor.view(chat)).toMatchObject({ unreadCount: 1, peerReadSeq: 0 });
  expect(await visitor.events('message:read')).not.toContainEqual(
    expect.objectContaining({ userId: owner.id }),
  );
});

test('the owner sees the countdown live, in the chat and in the list', async () => {
  const { owner, chat, ask } = await newThread(app);
  const countdown = { replyDueAt: app.clock.in(theWait) };
  await ask();
  await app.advance(minute);
  await ask('Hello?');

  expect((await owner.events('thread:changed')).at(-1)).toMatchObject({
    threadId: chat.id,
    ...countdown,
  });
  expect(await owner.view(chat)).toMatchObject(countdown);
  expect(await listOf(owner)).toMatchObject([countdown]);

  await app.advance(minute);
  expect((await owner.events('thread:changed')).at(-1)).toMatchObject({ replyDueAt: null });
  expect(await listOf(owner)).toMatchObject([{ replyDueAt: null }]);
});

test('the sender learns nothing of the countdown or of Activity', async () => {
  const { visitor, chat, ask } = await newThread(app);
  await ask();
  expect(await visitor.view(chat)).toMatchObject({ replyDueAt: null });
  expect(await listOf(visitor)).toMatchObject([{ replyDueAt: null }]);

  await app.advance(theWait);
  expect(await visitor.events('thread:changed')).toEqual([]);
  expect(await visitor.events('activity:changed')).toEqual([]);
  expect(await visitor.activity()).toEqual([]);
});

test('Reply now answers at once, and once however often it is tapped', async () => {
  const { ask, replyNow, replies } = await newThread(app);
  await ask();
  await Promise.all([replyNow(), replyNow()]);
  await app.settle();
  expect(await replies()).toHaveLength(1);

  expect(await replyNow()).toMatchObject({ replyDueAt: null });
  await app.advance(theWait);
  expect(await replies()).toHaveLength(1);
});

test('Reply now is not held by what the owner typed just before', async () => {
  const { owner, chat, ask, replyNow, replies } = await newThread(app);
  await ask();
  await owner.emit('typing', { conversationId: chat.id });
  await replyNow();
  await app.settle();
  expect(await replies()).toHaveLength(1);
});

test('the sender cannot cut the owner’s two minutes short', async () => {
  const { visitor, chat, ask, replies } = await newThread(app);
  await ask();
  expect(await visitor.call('replyNow', { params: { id: chat.id } })).toMatchObject({
    replyDueAt: null,
  });
  await app.settle();
  expect(await replies()).toEqual([]);
});
