import { minute } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();

test('a burst gets one reply, two minutes after its first message', async () => {
  const { ask, replies, entries } = await newThread(app);
  const burst = ['Hello there', 'Do you teach children?', 'And what does it cost?'];
  const first = await ask(burst[0]);
  await app.advance(minute);
  await Promise.all(burst.slice(1).map((text) => ask(text)));

  await app.advance(minute);
  expect(await entries()).toMatchObject([{ sourceId: first.id, question: burst.join('\n') }]);
  for (const text of burst) expect(app.model.prompts[0]).toContain(text);

  await app.advance(theWait);
  expect(await replies()).toHaveLength(1);
  expect(app.model.requests).toHaveLength(1);
});

test('a message after the reply starts a wait of its own', async () => {
  const { ask, replies } = await newThread(app);
  await ask();
  await app.advance(theWait);
  await ask('And on Sundays?');

  await app.advance(theWait - 1);
  expect(await replies()).toHaveLength(1);
  await app.advance(1);
  expect(await replies()).toHaveLength(2);
});

test('a message that arrives while the reply is being written starts a wait of its own', async () => {
  const { owner, chat, ask, entries } = await newThread(app);
  app.model.hang();
  const first = await ask();
  await app.advance(theWait);
  const second = await ask('And on Sundays?');

  await app.releaseModel();
  expect(await entries()).toMatchObject([{ question: first.body, silence: null }]);
  expect((await owner.view(chat)).replyDueAt).toBe(app.clock.in(theWait));

  await app.advance(theWait);
  expect(await entries()).toMatchObject([{}, { question: second.body, silence: null }]);
});

test('the model may leave a thanks unanswered right after its own reply', async () => {
  const { owner, chat, ask, replies, silences } = await newThread(app);
  await ask();
  await app.advance(theWait);

  app.model.answer({ reply: null });
  await ask('thanks!');
  await app.advance(theWait);

  expect(await replies()).toHaveLength(1);
  expect(await silences()).toEqual(['nothing_to_add']);
  expect(await owner.view(chat)).toMatchObject({ replyDueAt: null, needsYou: false });
});

test.each([
  ['opens the thread', false],
  ['follows the owner’s own message', true],
])('the model may not leave a thanks unanswered that %s', async (_, ownerWroteFirst) => {
  const { owner, chat, ask, replies, silences } = await newThread(app);
  if (ownerWroteFirst) await owner.send(chat, 'Your mug is ready.');
  app.model.answer({ reply: null });
  await ask('thanks!');
  await app.advance(theWait);

  app.model.answer();
  await app.advance(minute);
  expect(await replies()).toHaveLength(1);
  expect(await silences()).toEqual([]);
});
