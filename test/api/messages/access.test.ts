import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();

const notFound = { status: 404, code: 'not_found' };

test.each(['getConversation', 'listMessages', 'takeOver', 'handBack', 'replyNow'] as const)(
  'to %s, other people’s conversation looks like a missing one',
  async (route) => {
    const { chat, ask } = await newThread(app);
    await ask();
    const outsider = await app.owner();
    for (const id of [chat.id, randomUUID(), 'nonsense']) {
      await expect(outsider.call(route, { params: { id } })).rejects.toMatchObject(notFound);
    }
  },
);

test('an outsider cannot write, type, read or delete in a conversation', async () => {
  const { owner, chat, ask } = await newThread(app);
  const message = await ask();
  const outsider = await app.signUp();

  await expect(outsider.send(chat, 'Hello!')).rejects.toMatchObject(notFound);
  await expect(
    outsider.call('deleteMessage', { params: { id: message.id } }),
  ).rejects.toMatchObject(notFound);
  for (const event of ['typing', 'message:read'] as const) {
    await expect(outsider.emit(event, { conversationId: chat.id })).rejects.toMatchObject(notFound);
    expect(await owner.events(event)).not.toContainEqual(
      expect.objectContaining({ userId: outsider.id }),
    );
  }
  expect(await owner.messages(chat)).toEqual([message]);
});

test('neither person can delete what the other, or the other’s Digital Self, wrote', async () => {
  const { owner, visitor, ask, replies } = await newThread(app);
  const question = await ask();
  await app.advance(theWait);
  const [reply] = await replies();

  const notYours = { status: 403, code: 'not_yours' };
  await expect(owner.call('deleteMessage', { params: { id: question.id } })).rejects.toMatchObject(
    notYours,
  );
  await expect(visitor.call('deleteMessage', { params: { id: reply.id } })).rejects.toMatchObject(
    notYours,
  );
});

test('a block stops messages both ways until it is lifted, and only the blocker sees it', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  await owner.call('block', { params: { id: visitor.id } });

  for (const person of [owner, visitor]) {
    await expect(person.send(chat, 'Hello?')).rejects.toMatchObject({
      status: 403,
      code: 'blocked',
    });
  }
  expect(await owner.view(chat)).toMatchObject({ blockedByYou: true });
  expect(await visitor.view(chat)).toMatchObject({ blockedByYou: false });

  await owner.call('unblock', { params: { id: visitor.id } });
  expect(await ask()).toMatchObject({ seq: 1 });
});

test('no typing or read mark crosses a block', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  await ask();
  await owner.call('block', { params: { id: visitor.id } });

  for (const event of ['typing', 'message:read'] as const) {
    await Promise.allSettled([owner.emit(event, { conversationId: chat.id })]);
    expect(await visitor.events(event)).not.toContainEqual(
      expect.objectContaining({ userId: owner.id }),
    );
  }
  expect(await owner.view(chat)).toMatchObject({ unreadCount: 0 });
  expect(await visitor.view(chat)).toMatchObject({ peerReadSeq: 0 });
});

test('a message stored before a block is still acknowledged when it is sent again', async () => {
  const { owner, visitor, chat, ask } = await newThread(app);
  const message = await ask();
  await owner.call('block', { params: { id: visitor.id } });
  expect(await visitor.send(chat, message.body, message.clientId)).toEqual(message);
});

test('to someone who is blocked, the blocker looks missing when they open a conversation', async () => {
  const [maya, leo] = [await app.signUp(), await app.signUp()];
  await maya.call('block', { params: { id: leo.id } });
  await expect(leo.open(maya)).rejects.toMatchObject(notFound);
});
