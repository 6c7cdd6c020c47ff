import { hour } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';
import { theWait, threadBetween, type Thread } from '../../support/thread';

const app = useServer();

async function exchange(thread: Thread, needsOwner: boolean) {
  app.model.answer({ needsOwner });
  await thread.ask();
  await app.advance(theWait);
  return thread;
}

async function answeredThread(owner: TestPerson, { needsOwner = false } = {}) {
  return exchange(await threadBetween(owner, await app.signUp()), needsOwner);
}

test('the summary counts replies, and lists each thread that needs the owner once', async () => {
  const owner = await app.owner();
  await answeredThread(owner);
  const older = await answeredThread(owner, { needsOwner: true });
  await exchange(older, true);
  const newer = await answeredThread(owner, { needsOwner: true });
  const silent = await threadBetween(owner, await app.signUp());
  await silent.ask();
  await silent.takeOver();

  expect(await owner.call('getAwaySummary')).toMatchObject({
    answered: 4,
    threadsNeedingYou: 2,
    needsYou: [{ threadId: newer.chat.id }, { threadId: older.chat.id }],
  });
});

test('once seen, the count starts afresh and the threads still need the owner', async () => {
  const owner = await app.owner();
  await answeredThread(owner, { needsOwner: true });
  await owner.call('markSummarySeen');
  expect(await owner.call('getAwaySummary')).toMatchObject({ answered: 0, threadsNeedingYou: 1 });

  await answeredThread(owner);
  expect(await owner.call('getAwaySummary')).toMatchObject({ answered: 1 });
});

test('today’s replies are counted by the owner’s own day', async () => {
  app.clock.set('2030-07-01T23:00:00+09:00');
  const owner = await app.owner({}, { timeZone: 'Asia/Tokyo' });
  await answeredThread(owner);
  expect(await owner.call('getAwaySummary')).toMatchObject({ answered: 1, repliesToday: 1 });

  await app.advance(hour);
  expect(await owner.call('getAwaySummary')).toMatchObject({ answered: 1, repliesToday: 0 });
});

test('the owner’s message clears Needs you in that thread alone', async () => {
  const owner = await app.owner();
  const untouched = await answeredThread(owner, { needsOwner: true });
  const { chat, entries } = await answeredThread(owner, { needsOwner: true });

  await owner.send(chat, 'Here I am.');

  expect(await entries()).toMatchObject([{ needsYou: false }]);
  expect((await owner.events('thread:changed')).at(-1)).toMatchObject({
    threadId: chat.id,
    needsYou: false,
  });
  expect(await owner.call('getAwaySummary')).toMatchObject({
    needsYou: [{ threadId: untouched.chat.id }],
  });
});

test('neither reading nor a later reply clears Needs you', async () => {
  const thread = await answeredThread(await app.owner(), { needsOwner: true });
  await thread.owner.emit('message:read', { conversationId: thread.chat.id });
  await exchange(thread, false);
  expect(await thread.owner.view(thread.chat)).toMatchObject({ needsYou: true });
});

test('the owner, and nobody else, can dismiss Needs you without writing', async () => {
  const { owner, visitor, chat, entries } = await answeredThread(await app.owner(), {
    needsOwner: true,
  });
  const [{ id }] = await entries();

  await expect(visitor.call('dismissNeedsYou', { params: { id } })).rejects.toMatchObject({
    status: 404,
  });
  expect(await owner.view(chat)).toMatchObject({ needsYou: true });

  await owner.call('dismissNeedsYou', { params: { id } });
  expect(await owner.view(chat)).toMatchObject({ needsYou: false });
});
