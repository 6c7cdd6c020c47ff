import { hour } from '@meanwhile/backend/src/adapters/clock';
import { expect, test } from 'vitest';
import { promptOf } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait, threadBetween } from '../../support/thread';

const app = useServer();

test('one slow model call delays no other thread, even of the same owner', async () => {
  const slow = await newThread(app);
  const quick = await threadBetween(slow.owner, await app.signUp());
  app.model.hang((request) => promptOf(request).includes('A hard question'));
  await slow.ask('A hard question');
  await app.advance(theWait);
  await quick.ask();
  await app.advance(theWait);

  expect(await quick.replies()).toHaveLength(1);
  expect(await slow.replies()).toEqual([]);

  await app.releaseModel();
  expect(await slow.replies()).toHaveLength(1);
});

test('after thirty replies in an hour, the thread goes to the owner', async () => {
  const { owner, chat, ask, replyNow, entries } = await newThread(app);
  for (let count = 1; count <= 30; count++) {
    await ask(`Question ${count}`);
    await replyNow();
    await app.settle();
  }
  expect(app.model.requests).toHaveLength(30);

  await ask('One too many');
  await app.advance(theWait);
  expect(app.model.requests).toHaveLength(30);
  expect((await entries()).at(-1)).toMatchObject({ silence: 'hourly_limit', needsYou: true });
  expect(await owner.view(chat)).toMatchObject({ needsYou: true, replyDueAt: null });

  const other = await threadBetween(owner, await app.signUp());
  await other.ask();
  await app.advance(theWait);
  expect(await other.replies()).toHaveLength(1);

  await app.advance(hour);
  await ask('Much later');
  await app.advance(theWait);
  expect((await entries()).at(-1)).toMatchObject({ question: 'Much later', silence: null });
});
