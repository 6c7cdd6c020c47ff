import { hour, minute, second } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait } from '../../support/thread';

const app = useServer();

async function failingThread() {
  const thread = await newThread(app);
  app.model.fail();
  await thread.ask('Is my secret surprise ready?');
  await app.advance(theWait);
  return thread;
}

async function letPass(ms: number) {
  const step = 15 * second;
  for (let passed = 0; passed < ms; passed += step) await app.advance(step);
}

test('a reply is tried again until the model is back', async () => {
  const { owner, chat, replies, entries } = await failingThread();
  await letPass(7 * minute);
  expect(await entries()).toEqual([]);

  app.model.answer();
  await letPass(3 * minute);
  expect(await replies()).toMatchObject([{ body: usualReply }]);
  expect(await owner.view(chat)).toMatchObject({ needsYou: false, replyDueAt: null });
});

test('after about ten minutes the owner is told why, and the sender sees nothing', async () => {
  const { owner, visitor, chat, entries } = await failingThread();
  await letPass(12 * minute);

  expect(await entries()).toMatchObject([{ silence: 'model_unavailable', needsYou: true }]);
  expect((await owner.events('thread:changed')).at(-1)).toMatchObject({
    needsYou: true,
    replyDueAt: null,
  });
  expect(app.model.requests.length).toBeLessThan(30);

  app.model.answer();
  await app.advance(hour);
  expect(await visitor.messages(chat)).toHaveLength(1);
  expect(await visitor.events('message:new')).toEqual([]);
});

test('a reply that is long overdue still gets its ten minutes of tries', async () => {
  const { ask, replies } = await newThread(app);
  app.model.fail();
  await ask();
  await app.advance(hour);

  app.model.answer();
  await app.advance(minute);
  expect(await replies()).toHaveLength(1);
});

test('a pause ends the tries', async () => {
  const { owner, silences } = await failingThread();
  await owner.setAgent({ state: 'paused' });
  app.model.reset();
  await app.advance(hour);

  expect(app.model.requests).toEqual([]);
  expect(await silences()).toEqual(['paused']);
});

test('the log says that the model failed, and holds no message text', async () => {
  await failingThread();
  const log = JSON.stringify(app.log.lines);
  expect(log).toContain('The model host is down.');
  expect(log).not.toContain('secret surprise');
});
