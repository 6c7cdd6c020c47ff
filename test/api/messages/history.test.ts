import type { MessagePage } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread } from '../../support/thread';

const app = useServer();

async function threadOf(count: number) {
  const thread = await newThread(app);
  const { owner, visitor, chat, ask } = thread;
  return {
    ...thread,
    sent: await Promise.all(Array.from({ length: count }, (_, index) => ask(`Message ${index}`))),
    page: (query = {}): Promise<MessagePage> =>
      owner.call('listMessages', { params: { id: chat.id }, query }),
    remove: ({ id }: { id: string }) => visitor.call('deleteMessage', { params: { id } }),
  };
}

test('history pages back from the newest, undisturbed by new messages', async () => {
  const { sent, page, ask } = await threadOf(100);
  const newest = await page();
  await ask();
  const older = await page({ cursor: newest.nextCursor });

  expect(newest.items).toEqual(sent.slice(50));
  expect(older).toMatchObject({ items: sent.slice(0, 50), nextCursor: null });
});

test('catching up pages forward from the last message that a phone has', async () => {
  const { sent, page } = await threadOf(70);
  const after = sent[9].id;
  const first = await page({ after });
  expect(first.items).toEqual(sent.slice(10, 60));

  const rest = { items: sent.slice(60), nextCursor: null };
  expect(await page({ cursor: first.nextCursor })).toMatchObject(rest);
  expect(await page({ cursor: first.nextCursor, after })).toMatchObject(rest);
  expect(await page({ after: sent[69].id })).toEqual({
    items: [],
    nextCursor: null,
    deletedIds: [],
  });
});

test('catching up tells of deletions, even of the very message it starts from', async () => {
  const { sent, page, remove, ask } = await threadOf(3);
  await remove(sent[0]);
  const missed = await ask();
  await remove(sent[2]);

  const { items, deletedIds } = await page({ after: sent[2].id });
  expect(items).toEqual([missed]);
  expect(deletedIds.toSorted()).toEqual([sent[0].id, sent[2].id].toSorted());
});

test('catching up leaves out deletions from before the last message', async () => {
  const { sent, page, remove, ask } = await threadOf(1);
  await remove(sent[0]);
  const last = await ask();
  expect(await page({ after: last.id })).toMatchObject({ deletedIds: [] });
});

test('sending a deleted message again does not bring it back', async () => {
  const { owner, visitor, chat, sent, remove } = await threadOf(1);
  await remove(sent[0]);
  await Promise.allSettled([visitor.send(chat, sent[0].body, sent[0].clientId)]);

  expect(await owner.messages(chat)).toEqual([]);
  expect(await owner.view(chat)).toMatchObject({ lastMessage: null, unreadCount: 0 });
});

test('a message of another conversation is no place to start from', async () => {
  const [{ page }, elsewhere] = [await threadOf(2), await threadOf(1)];
  await expect(page({ after: elsewhere.sent[0].id })).rejects.toMatchObject({ status: 404 });
});

test.each(['listMessages', 'listConversations', 'listActivity'] as const)(
  '%s refuses a cursor that it did not give',
  async (route) => {
    const { owner, chat } = await threadOf(1);
    for (const key of ['nonsense', '1e30', '["yesterday", 1]']) {
      const query = { cursor: Buffer.from(key).toString('base64url') };
      await expect(owner.call(route, { params: { id: chat.id }, query })).rejects.toMatchObject({
        status: 422,
        field: 'cursor',
      });
    }
  },
);
