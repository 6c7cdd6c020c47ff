import { audience } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';

const app = useServer({ rateLimits: true });
const question = { author: 'person', text: 'What is new?' };
const rehearse = (owner, as = 'public', turns = [question]) =>
  owner.call('rehearse', { body: { as, turns } });

test('a draft rehearses with the notes of each audience, and nothing is stored', async () => {
  const owner = await app.signUp();
  for (const one of audience.options) {
    await owner.call('addKnowledge', {
      body: { kind: 'note', title: one, text: `News for ${one}`, audience: one },
    });
  }
  app.model.answer({ notes: [1, 2, 3] });
  for (const [index, as] of audience.options.entries()) {
    const { sources, ...rest } = await rehearse(owner, as);
    expect(rest).toEqual({ reply: usualReply, needsYou: false, isReferral: false });
    expect(new Set(sources.map(({ title }) => title))).toEqual(
      new Set(audience.options.slice(0, index + 1)),
    );
  }
  expect(await owner.activity()).toEqual([]);
  expect((await owner.call('listConversations')).items).toEqual([]);
});

test('a paused agent rehearses, and may leave a thanks unanswered', async () => {
  const owner = await app.owner();
  await owner.setAgent({ state: 'paused' });
  app.model.answer({ reply: '' });
  const turns = [
    question,
    { author: 'agent', text: 'Mugs!' },
    { author: 'person', text: 'thanks' },
  ];
  expect(await rehearse(owner, 'public', turns)).toMatchObject({ reply: null });
});

test('a reply with crisis resources says that it is one', async () => {
  const turns = [{ author: 'person', text: 'I want to kill myself' }];
  expect(await rehearse(await app.owner(), 'public', turns)).toMatchObject({
    isReferral: true,
    needsYou: true,
  });
});

test('it refuses nothing to answer, a failing model, and too many tries', async () => {
  const owner = await app.signUp();
  await expect(rehearse(owner, 'public', [])).rejects.toMatchObject({ status: 422 });
  app.model.fail();
  for (let tries = 1; tries < 30; tries++) {
    await expect(rehearse(owner)).rejects.toMatchObject({ status: 502 });
  }
  await expect(rehearse(owner)).rejects.toMatchObject({ status: 429 });
});
