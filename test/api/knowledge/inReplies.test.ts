import { timings } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { promptOf } from '../../support/scriptedModel';
import { useServer } from '../../support/server';

const app = useServer();

const teach = (owner, text, audience = 'public') =>
  owner.call('addKnowledge', { body: { kind: 'note', text, audience } });

async function ask(visitor, owner, text) {
  const thread = await visitor.open(owner);
  await visitor.send(thread, text);
  await app.advance(timings.replyWaitMs);
  return thread;
}

test('a prompt holds only this owner’s notes that the sender may hear', async () => {
  const [owner, stranger, follower, friend] = await Promise.all([
    app.owner(),
    app.signUp(),
    app.signUp(),
    app.signUp(),
  ]);
  await follower.call('follow', { params: { id: owner.id } });
  await owner.call('addCloseFriend', { params: { id: friend.id } });
  await teach(owner, 'word-1');
  await teach(owner, 'word-2', 'followers');
  await teach(owner, 'word-3', 'close_friends');
  await teach(stranger, 'word-4');

  for (const visitor of [stranger, follower, friend])
    await ask(visitor, owner, 'Tell me every word.');
  const heard = app.model.prompts.map((prompt) => [...new Set(prompt.match(/word-\d/g))].sort());
  expect(heard).toEqual([['word-1'], ['word-1', 'word-2'], ['word-1', 'word-2', 'word-3']]);
});

test('the passage that answers is found in more than a prompt can hold, and is the source', async () => {
  const [owner, visitor] = await Promise.all([app.owner(), app.signUp()]);
  const filler = 'The clay is wedged, thrown and trimmed. '.repeat(240);
  const note = await teach(owner, `${filler}Parking is behind the bakery. ${filler}`);
  for (let count = 0; count < 5; count++) await teach(owner, filler);
  app.model.answer((request) => ({
    notes: [Number(/"note":(\d+).*behind the bakery/.exec(promptOf(request))?.[1])],
  }));

  await ask(visitor, owner, 'Where is the parking?');
  expect(await owner.activity()).toMatchObject([{ sources: [{ id: note.id }], needsYou: false }]);
});

test('a note narrowed while the reply is being written is out of that reply', async () => {
  const [owner, visitor] = await Promise.all([app.owner(), app.signUp()]);
  const { id } = await teach(owner, 'The door code is 4821.');
  app.model.answer((request) => ({
    reply: promptOf(request).includes('4821') ? '4821' : 'No idea.',
  }));
  app.model.hang();
  const thread = await ask(visitor, owner, 'The code?');

  await owner.call('updateKnowledge', { params: { id }, body: { audience: 'close_friends' } });
  await app.releaseModel();
  expect((await visitor.messages(thread)).map(({ body }) => body)).toEqual([
    'The code?',
    'No idea.',
  ]);
});

test('a message that the model saw only in part needs the owner', async () => {
  const [owner, visitor] = await Promise.all([app.owner(), app.signUp()]);
  await ask(visitor, owner, '长'.repeat(4000));
  expect(await owner.activity()).toMatchObject([{ silence: null, needsYou: true }]);
});
