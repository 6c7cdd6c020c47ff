import { minute } from '@meanwhile/backend/src/adapters/clock';
import { timings } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import type { TestPerson } from '../../support/person';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();
const { typingRepeatMs, typingLastsMs } = timings;

async function keepTyping(person: TestPerson, chat: { id: string }, ms: number) {
  for (let typed = 0; typed < ms; typed += typingRepeatMs) {
    await person.emit('typing', { conversationId: chat.id });
    await app.advance(typingRepeatMs);
  }
}

async function almostDueThread() {
  const thread = await newThread(app);
  await thread.ask();
  await app.advance(theWait - typingRepeatMs);
  return thread;
}

test('answering in person is not a takeover', async () => {
  const { owner, chat, ask, entries } = await newThread(app);
  await ask();
  await owner.send(chat, 'At ten.');
  expect(await owner.view(chat)).toMatchObject({ takenOver: false, replyDueAt: null });

  await ask('And on Sundays?');
  await app.advance(theWait);
  expect(await entries()).toMatchObject([
    { silence: 'owner_answered' },
    { silence: null, question: 'And on Sundays?' },
  ]);
});

test('reading cancels nothing', async () => {
  const { owner, chat, replies } = await almostDueThread();
  await owner.emit('message:read', { conversationId: chat.id });
  await app.advance(typingRepeatMs);
  expect(await replies()).toHaveLength(1);
});

test('writing and typing in another thread change nothing', async () => {
  const { owner, replies } = await almostDueThread();
  const elsewhere = await owner.open(await app.signUp());
  await owner.send(elsewhere, 'Hello!');
  await keepTyping(owner, elsewhere, typingRepeatMs);
  expect(await replies()).toHaveLength(1);
});

test('an old message that the owner’s phone sends again cancels nothing', async () => {
  const { owner, chat, ask, replies } = await newThread(app);
  const { body, clientId } = await owner.send(chat, 'Hello!');
  await ask();
  await owner.send(chat, body, clientId);
  await app.advance(theWait);
  expect(await replies()).toHaveLength(1);
});

test('the reply holds while the owner types, and comes once they stop', async () => {
  const { owner, chat, replies } = await almostDueThread();
  await keepTyping(owner, chat, 5 * typingRepeatMs);
  expect(await replies()).toEqual([]);

  await app.advance(typingLastsMs);
  expect(await replies()).toHaveLength(1);
});

test('typing holds the reply for a minute at most', async () => {
  const { owner, chat, replies } = await almostDueThread();
  await keepTyping(owner, chat, minute);
  expect(await replies()).toEqual([]);

  await keepTyping(owner, chat, typingRepeatMs);
  expect(await replies()).toHaveLength(1);
  expect(app.model.requests).toHaveLength(1);
});

test('typing also holds a reply that is already being written', async () => {
  const { owner, chat, replies } = await almostDueThread();
  app.model.hang();
  await app.advance(typingRepeatMs);
  await owner.emit('typing', { conversationId: chat.id });
  await app.releaseModel();
  expect(await replies()).toEqual([]);

  await app.advance(typingLastsMs);
  expect(await replies()).toHaveLength(1);
});

test('the sender’s typing holds nothing', async () => {
  const { visitor, chat, replies } = await almostDueThread();
  await keepTyping(visitor, chat, typingRepeatMs);
  expect(await replies()).toHaveLength(1);
});

test('when messages cross, the later one is answered and the earlier one is not', async () => {
  const threads = await Promise.all(Array.from({ length: 12 }, () => newThread(app)));
  await Promise.all(threads.map(({ ask }) => ask('Earlier')));
  const crossings = await Promise.all(
    threads.map(({ owner, chat, ask }) => Promise.all([owner.send(chat, 'At ten.'), ask('Later')])),
  );
  await app.advance(theWait);

  for (const [index, [answer, question]] of crossings.entries()) {
    expect(await threads[index].entries()).toMatchObject(
      question.seq > answer.seq
        ? [
            { question: 'Earlier', silence: 'owner_answered' },
            { question: 'Later', silence: null },
          ]
        : [{ question: 'Earlier\nLater', silence: 'owner_answered' }],
    );
  }
});
