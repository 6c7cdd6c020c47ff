import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, threadBetween } from '../../support/thread';

const app = useServer();

async function threeUnread() {
  const thread = await newThread(app);
  const sent = await Promise.all(['One', 'Two', 'Three'].map((text) => thread.ask(text)));
  const read = (seq?: number) =>
    thread.owner.emit('message:read', { conversationId: thread.chat.id, seq });
  return { ...thread, sent, read };
}

test('messages are unread for the one who got them, and the total counts conversations', async () => {
  const { owner, visitor, chat } = await threeUnread();
  await (await threadBetween(owner, await app.signUp())).ask();

  expect(await owner.view(chat)).toMatchObject({ unreadCount: 3 });
  expect(await owner.call('countUnread')).toEqual({ conversations: 2 });
  expect(await visitor.view(chat)).toMatchObject({ unreadCount: 0 });
  expect(await visitor.call('countUnread')).toEqual({ conversations: 0 });
});

test('a read mark reaches both people, and leaves what came later unread', async () => {
  const { owner, visitor, chat, read } = await threeUnread();
  await read(2);

  const mark = { conversationId: chat.id, userId: owner.id, seq: 2, unreadCount: 1 };
  for (const person of [owner, visitor])
    expect((await person.events('message:read')).at(-1)).toEqual(mark);
  expect(await owner.view(chat)).toMatchObject({ readSeq: 2, unreadCount: 1 });
  expect(await visitor.view(chat)).toMatchObject({ peerReadSeq: 2 });
});

test('a read mark never moves back', async () => {
  const { owner, chat, read } = await threeUnread();
  await read();
  await read(1);
  expect(await owner.view(chat)).toMatchObject({ readSeq: 3, unreadCount: 0 });
});

test('a read mark cannot cover messages that are yet to come', async () => {
  const { owner, chat, ask, read } = await threeUnread();
  await read(1000);
  await ask();
  expect(await owner.view(chat)).toMatchObject({ readSeq: 3, unreadCount: 1 });
});

test('deleting lowers the count only for a message that was unread', async () => {
  const { owner, visitor, chat, sent, read } = await threeUnread();
  await read(1);
  await visitor.call('deleteMessage', { params: { id: sent[0].id } });
  expect(await owner.view(chat)).toMatchObject({ unreadCount: 2 });

  const deleteLast = () => visitor.call('deleteMessage', { params: { id: sent[2].id } });
  await Promise.allSettled([deleteLast(), deleteLast()]);
  expect(await owner.view(chat)).toMatchObject({ unreadCount: 1, lastMessage: sent[1] });
});

test('the count stays true when reading races new messages', async () => {
  const { owner, chat, ask, read } = await threeUnread();
  for (let total = 4; total < 30; total++) {
    await Promise.all([ask(), read()]);
    const { readSeq, unreadCount } = await owner.view(chat);
    expect(readSeq + unreadCount).toBe(total);
  }
});

test('typing is shown to the other person alone', async () => {
  const { owner, visitor, chat } = await newThread(app);
  const outsider = await app.signUp();
  await visitor.emit('typing', { conversationId: chat.id });

  expect(await owner.events('typing')).toEqual([{ conversationId: chat.id, userId: visitor.id }]);
  for (const person of [visitor, outsider]) expect(await person.events('typing')).toEqual([]);
});
