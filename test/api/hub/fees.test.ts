import { randomUUID } from 'node:crypto';
import { askAgent } from '@meanwhile/backend/src/features/hub/chat';
import { expect, test } from 'vitest';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newChat } from './steps';

const app = useServer();

test('the visitor pays before the model is called, and the owner earns with the reply', async () => {
  const { askSlowly, money } = await newChat(app);
  const { outcome } = await askSlowly();
  expect(await money()).toEqual([45, 0]);
  app.model.release();
  expect(await outcome).toMatchObject({ reply: { body: usualReply, byAgent: true } });
  expect(await money()).toEqual([45, 3]);
});

test('a failed model refunds and withdraws the message, and the same request may be tried again', async () => {
  const { owner, visitor, ask, money, conversation } = await newChat(app);
  const clientId = randomUUID();
  app.model.fail();
  await expect(ask({ clientId })).rejects.toMatchObject({ status: 502 });
  expect(await money()).toEqual([50, 0]);
  expect(await visitor.messages(await conversation())).toEqual([]);
  expect(await owner.activity()).toMatchObject([{ silence: 'model_unavailable', needsYou: false }]);

  app.model.answer();
  expect(await ask({ clientId })).toMatchObject({
    message: { clientId },
    reply: { byAgent: true },
  });
  expect(await money()).toEqual([45, 3]);
});

test('a repeated request is charged and answered once', async () => {
  const { ask, money } = await newChat(app);
  const clientId = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => ask({ clientId })));
  expect(answers).toEqual(Array(3).fill(await ask({ clientId })));
  expect(app.model.requests).toHaveLength(1);
  expect(await money()).toEqual([45, 3]);
});

test('messages sent at once each get a reply, as far as the credits go', async () => {
  const { visitor, ask, money, conversation } = await newChat(app);
  const outcomes = await Promise.all(Array.from({ length: 12 }, () => ask().catch((no) => no)));
  expect(new Set(outcomes.flatMap(({ reply }) => reply?.id ?? [])).size).toBe(10);
  expect(outcomes.flatMap(({ status }) => status ?? [])).toEqual([402, 402]);
  expect(await visitor.messages(await conversation())).toHaveLength(20);
  expect(await money()).toEqual([0, 35]);
});

test('a raised price and a pause are refused, and a lowered price is the one charged', async () => {
  const { owner, ask, money, details } = await newChat(app);
  await expect(ask({ price: 4 })).rejects.toMatchObject({ status: 409, code: 'price_raised' });
  await owner.setAgent({ state: 'paused' });
  await expect(ask()).rejects.toMatchObject({ status: 403, code: 'agent_paused' });
  expect(await details()).toMatchObject({ isAvailable: false, conversationId: null });
  await owner.setAgent({ state: 'active', pricePerMessageCredits: 2 });
  await ask();
  expect(await money()).toEqual([48, 1]);
});

test.each([
  ['a pause', ({ owner }) => owner.setAgent({ state: 'paused' }), { code: 'agent_paused' }, 0],
  ['the switch', ({ owner }) => owner.setAgent({ openToChat: false }), { code: 'agent_paused' }, 0],
  [
    'a block',
    ({ owner, visitor }) => owner.call('block', { params: { id: visitor.id } }),
    { code: 'blocked' },
    0,
  ],
  ['a takeover', ({ owner }, params) => owner.call('takeOver', { params }), { reply: null }, 1],
  ['the owner’s answer', ({ owner }, thread) => owner.send(thread, 'At ten!'), { reply: null }, 2],
  [
    'deleting the question',
    async ({ visitor }, thread) =>
      visitor.call('deleteMessage', { params: { id: (await visitor.messages(thread))[0].id } }),
    { status: 404 },
    0,
  ],
])('%s refunds the message that is being answered', async (_, stop, answer, messagesLeft) => {
  const chat = await newChat(app);
  const { outcome } = await chat.askSlowly();
  const thread = await chat.conversation();
  await stop(chat, thread);
  expect(await chat.money()).toEqual([50, 0]);
  expect(await outcome).toMatchObject(answer);
  await app.releaseModel();
  expect(await chat.visitor.messages(thread)).toHaveLength(messagesLeft);
  expect(await chat.money()).toEqual([50, 0]);
});

test('a server that stops refunds those who are waiting on it', async () => {
  const { askSlowly, money } = await newChat(app);
  const { outcome } = await askSlowly();
  await app.restart();
  expect(await outcome).toMatchObject({ status: 502 });
  expect(await money()).toEqual([50, 0]);
});

test('a server that stops also finishes with a visitor who has hung up', async () => {
  const { visitor, agent, money, conversation } = await newChat(app);
  const hangUp = new AbortController();
  app.model.hang();
  const asking = visitor.fetch(`/agents/${agent.id}/chat`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ clientId: randomUUID(), body: 'Are you open?', price: 5 }),
    signal: hangUp.signal,
  });
  await expect.poll(() => app.model.hanging.size).toBe(1);
  hangUp.abort();
  await expect(asking).rejects.toThrow('aborted');

  await app.restart();
  expect(await money()).toEqual([50, 0]);
  expect(await visitor.messages(await conversation())).toEqual([]);
});

test('the next server refunds a reply that was cut off with no request left to see to it', async () => {
  const { visitor, details, money, conversation } = await newChat(app);
  app.model.hang();
  const question = { clientId: randomUUID(), body: 'Are you open?', price: 5 };
  await askAgent(app.ctx, visitor.id, await details(), question);
  await app.settle();
  expect(await money()).toEqual([45, 0]);
  await app.restart(async () => app.model.release());
  await app.settle();
  expect(await money()).toEqual([50, 0]);
  expect(await visitor.messages(await conversation())).toEqual([]);
});

test('an edit of the agent has the reply written again, for the same fee', async () => {
  const { owner, askSlowly, money } = await newChat(app);
  const { outcome } = await askSlowly();
  await owner.setAgent({ pricePerMessageCredits: 40 });
  app.model.release();
  expect(await outcome).toMatchObject({ reply: { body: usualReply } });
  expect(await money()).toEqual([45, 3]);
});

test('deleting a paid reply refunds it once, and deleting its question refunds nothing', async () => {
  const { owner, visitor, ask, money } = await newChat(app);
  const { message, reply } = await ask();
  await visitor.call('deleteMessage', { params: { id: message.id } });
  expect(await money()).toEqual([45, 3]);
  await Promise.all([1, 2].map(() => owner.call('deleteMessage', { params: { id: reply.id } })));
  expect(await money()).toEqual([50, 0]);
});

test('crisis resources are free, also to someone who could not pay', async () => {
  const { owner, ask, money } = await newChat(app);
  app.model.answer({ selfHarm: true });
  const { reply } = await ask({ body: 'Nothing matters much now.' });
  await owner.setAgent({ pricePerMessageCredits: 1000 });
  expect(await ask({ body: 'I want to kill myself' })).toMatchObject({
    reply: { body: reply.body },
  });
  expect(await money()).toEqual([50, 0]);
  expect(await owner.activity()).toMatchObject([{ needsYou: true }, { needsYou: true }]);
});
