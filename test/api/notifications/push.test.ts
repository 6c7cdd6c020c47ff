import { hour, minute } from '@meanwhile/backend/src/adapters/clock';
import { pushDelayMs } from '@meanwhile/backend/src/features/notifications/push/queue';
import { beforeEach, expect, test, vi } from 'vitest';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';
import { block, follow, unfollow } from './steps';

const send = vi.fn();
const app = useServer({ push: { send } });
beforeEach(() => void send.mockReset());

const register = (who, token = who.id) => who.call('registerPushToken', { body: { token } });

async function pushes() {
  await app.advance(pushDelayMs);
  return send.mock.calls.map(([tokens, message]) => ({ tokens, ...message }));
}

async function pushedThread(agent = { autoDm: false }) {
  const thread = await newThread(app, agent);
  await Promise.all([register(thread.owner), register(thread.visitor)]);
  return thread;
}

test('a burst is one push, and the next tells only of what is new', async () => {
  const { owner, visitor, chat, ask } = await pushedThread();
  for (const text of ['Hi', 'Are you there?', 'Call\nme']) await ask(text);
  expect(await pushes()).toEqual([
    {
      tokens: [owner.id],
      recipientId: owner.id,
      title: visitor.user.displayName,
      body: 'Call me (+2 more)',
      byAgent: false,
      collapseKey: `message:${chat.id}`,
      opens: { kind: 'conversation', id: chat.id },
    },
  ]);
  await ask('🏺'.repeat(500));
  expect((await pushes())[1].body).toBe(`${'🏺'.repeat(160)}…`);
});

test.each([
  ['read', ({ owner, chat }) => owner.emit('message:read', { conversationId: chat.id })],
  ['deleted', ({ visitor }, id) => visitor.call('deleteMessage', { params: { id } })],
  ['blocked', ({ owner, visitor }) => block(owner, visitor)],
  ['signed out', ({ owner }) => owner.call('signOut')],
])('nothing is pushed once %s', async (_, change) => {
  const thread = await pushedThread();
  await change(thread, (await thread.ask()).id);
  expect(await pushes()).toEqual([]);
});

test('deleting the end of a burst leaves the rest to be pushed', async () => {
  const { visitor, ask } = await pushedThread();
  await ask('Hello');
  const { id } = await ask('Wrong chat');
  await visitor.call('deleteMessage', { params: { id } });
  expect(await pushes()).toMatchObject([{ body: 'Hello' }]);
});

test('an agent’s reply carries the badge, and its owner hears that they are needed', async () => {
  const { owner, visitor, ask } = await pushedThread({ autoDm: true });
  app.model.answer({ needsOwner: true });
  await ask();
  await app.advance(theWait);
  const sent = await pushes();
  expect(sent.filter(({ recipientId }) => recipientId === visitor.id)).toMatchObject([
    { title: `Digital Self · ${owner.user.displayName}`, body: usualReply, byAgent: true },
  ]);
  expect(sent.findLast(({ recipientId }) => recipientId === owner.id).title).toBe(
    `${visitor.user.displayName} needs you`,
  );
});

test('a follow is pushed once however often it is redone, in English for any other language', async () => {
  const { owner, visitor } = await pushedThread();
  await owner.call('updateMe', { body: { language: 'fi' } });
  await follow(visitor, owner);
  await pushes();
  await unfollow(visitor, owner);
  await follow(visitor, owner);
  expect(await pushes()).toMatchObject([{ body: `${visitor.user.displayName} followed you` }]);
});

test('a token belongs to the last session on its phone, which keeps only its latest', async () => {
  const { owner, visitor, chat, ask } = await pushedThread();
  await register(visitor, owner.id);
  await ask();
  await owner.send(chat, 'At ten');
  expect(await pushes()).toMatchObject([{ tokens: [owner.id], recipientId: visitor.id }]);
  await expect(register(owner, 'a\0b')).rejects.toMatchObject({ status: 422, field: 'token' });
});

test('a push outlasts a gateway that is down, and a restart', async () => {
  const { ask } = await pushedThread();
  send.mockRejectedValueOnce(new Error('The gateway is down.'));
  await ask('A surprise');
  await pushes();
  expect(JSON.stringify(app.log.lines)).not.toContain('A surprise');
  expect(app.log.drain()).toHaveLength(1);

  await app.restart();
  await app.advance(minute);
  await app.advance(minute);
  expect(await pushes()).toMatchObject([{ body: 'A surprise' }, { body: 'A surprise' }]);
});

test('the tries end after an hour', async () => {
  const { ask } = await pushedThread();
  send.mockRejectedValue(new Error('The gateway is down.'));
  await ask();
  await pushes();
  app.log.drain();
  await app.advance(hour);
  expect(await pushes()).toHaveLength(1);
});
