import { expect, test } from 'vitest';
import { promptOf } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait, threadBetween } from '../../support/thread';

const app = useServer();
const secret = 'The code is wobbly.';

/** Late on a secret's last day, a follower asks a model that tells all and cites nothing. */
async function askForSecret() {
  const endsOn = app.clock.in(86_400_000).slice(0, 10);
  app.clock.set(`${endsOn}T23:57:59Z`);
  const thread = await newThread(app);
  await thread.visitor.call('follow', { params: { id: thread.owner.id } });
  const { id } = await thread.owner.call('addKnowledge', {
    body: { kind: 'note', text: secret, audience: 'followers', endsOn },
  });
  app.model.answer((request) => ({
    reply: promptOf(request).includes(secret) ? secret : 'No idea.',
  }));
  await thread.ask('What is the code?');
  return { ...thread, params: { id } };
}

const withdrawals = Object.entries({
  deleted: ({ owner, params }) => owner.call('deleteKnowledge', { params }),
  narrowed: ({ owner, params }) =>
    owner.call('updateKnowledge', { params, body: { audience: 'close_friends' } }),
  edited: ({ owner, params }) =>
    owner.call('updateKnowledge', { params, body: { text: 'No code.' } }),
  ended: () => app.clock.set(app.clock.in(2000)),
  unfollowed: ({ owner, visitor }) => visitor.call('unfollow', { params: { id: owner.id } }),
});

test.each(withdrawals)(
  '%s while the reply is being written: the note is out of it',
  async (_, withdraw) => {
    const thread = await askForSecret();
    app.model.hang();
    await app.advance(theWait);
    expect(app.model.prompts[0]).toContain(secret);
    await withdraw(thread);
    await app.releaseModel();
    expect(await thread.replies()).toMatchObject([{ body: 'No idea.' }]);
  },
);

test.each(withdrawals)(
  '%s later: the note does not come back through an earlier reply',
  async (_, withdraw) => {
    const thread = await askForSecret();
    await app.advance(theWait);
    await withdraw(thread);
    await thread.ask('What was it again?');
    await app.advance(theWait);
    expect(await thread.entries()).toMatchObject([{ reply: secret }, { reply: 'No idea.' }]);
  },
);

test('a prompt holds this thread, its own replies included, and no other', async () => {
  const thread = await askForSecret();
  await thread.owner.call('updateKnowledge', { params: thread.params, body: { endsOn: null } });
  await (await threadBetween(thread.owner, await app.signUp())).ask('I am moving to Porto');
  app.model.answer({ reply: 'An earlier reply.' });
  await app.advance(theWait);
  await thread.ask('Sure?');
  await app.advance(theWait);

  const prompt = app.model.prompts.at(-1);
  expect(prompt).toMatch(
    /A potter.*so glad you asked.*wobbly.*the code\?.*An earlier reply.*Sure\?/s,
  );
  expect(prompt).toContain(app.clock.in(0).slice(0, 10));
  expect(prompt).not.toContain('Porto');
});

test('deleting a message at each writing cannot keep the model writing', async () => {
  const thread = await newThread(app);
  const burst = await Promise.all(
    [...'12345678'].map((number) => thread.ask(`Is ${number} free?`)),
  );
  app.model.answer(async () => {
    await thread.visitor.call('deleteMessage', { params: { id: burst.pop().id } });
    return {};
  });
  await app.advance(theWait);
  expect(app.model.requests).toHaveLength(5);
  expect(await thread.entries()).toMatchObject([{ silence: 'kept_changing', needsYou: true }]);
});
