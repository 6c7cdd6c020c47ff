import { hour } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait, threadBetween, type Thread } from '../../support/thread';

const app = useServer();

async function expectNoWait({ owner, chat, ask, replies }: Thread) {
  await ask();
  expect((await owner.view(chat)).replyDueAt).toBeNull();
  await app.advance(theWait);
  expect(await replies()).toEqual([]);
  expect(await owner.activity()).toEqual([]);
  expect(app.model.requests).toEqual([]);
}

test('a message is answered after two minutes, and not a moment sooner', async () => {
  const { owner, ask, replies } = await newThread(app);
  await ask();

  await app.advance(119_999);
  expect(await replies()).toEqual([]);

  await app.advance(1);
  expect(await replies()).toMatchObject([{ senderId: owner.id, body: usualReply, seq: 2 }]);

  await app.advance(hour);
  expect(await replies()).toHaveLength(1);
});

test('a Digital Self that was never set up stays out', async () => {
  await expectNoWait(await threadBetween(await app.signUp(), await app.signUp()));
});

test('a paused Digital Self stays out', async () => {
  const thread = await newThread(app);
  await thread.owner.setAgent({ state: 'paused' });
  await expectNoWait(thread);
});

test('it stays out while answering direct messages is switched off', async () => {
  await expectNoWait(await newThread(app, { autoDm: false }));
});

test('it stays out of a thread that was taken over', async () => {
  const thread = await newThread(app);
  await thread.takeOver();
  await expectNoWait(thread);
});

const relations = {
  'a stranger': async () => undefined,
  'a follower': ({ owner, visitor }: Thread) =>
    visitor.call('follow', { params: { id: owner.id } }),
  'someone the owner follows': ({ owner, visitor }: Thread) =>
    owner.call('follow', { params: { id: visitor.id } }),
  'a close friend': ({ owner, visitor }: Thread) =>
    owner.call('addCloseFriend', { params: { id: visitor.id } }),
  'someone who calls the owner a close friend': ({ owner, visitor }: Thread) =>
    visitor.call('addCloseFriend', { params: { id: owner.id } }),
};

test.each([
  ['followers', 'a follower'],
  ['followers', 'a close friend'],
  ['close_friends', 'a close friend'],
] as const)('set to answer %s, it answers %s', async (answers, sender) => {
  const thread = await newThread(app, { answers });
  await relations[sender](thread);
  await thread.ask();
  await app.advance(theWait);
  expect(await thread.replies()).toHaveLength(1);
});

test.each([
  ['followers', 'a stranger'],
  ['followers', 'someone the owner follows'],
  ['close_friends', 'a follower'],
  ['close_friends', 'someone who calls the owner a close friend'],
] as const)('set to answer %s, it does not answer %s', async (answers, sender) => {
  const thread = await newThread(app, { answers });
  await relations[sender](thread);
  await expectNoWait(thread);
});

test('two Digital Selves never talk to each other', async () => {
  const { visitor, chat, ask } = await threadBetween(await app.owner(), await app.owner());
  await ask();
  await app.advance(theWait);
  expect((await visitor.view(chat)).replyDueAt).toBeNull();

  await app.advance(hour);
  expect(await visitor.messages(chat)).toMatchObject([{ byAgent: false }, { byAgent: true }]);
  expect(app.model.requests).toHaveLength(1);
});

test('a message that is sent again after its reply starts nothing', async () => {
  const { visitor, chat, ask, replies } = await newThread(app);
  const { body, clientId } = await ask();
  await app.advance(theWait);
  await visitor.send(chat, body, clientId);
  await app.advance(theWait);
  expect(await replies()).toHaveLength(1);
});
