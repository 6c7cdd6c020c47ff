import { sql } from '@meanwhile/backend/src/db/database';
import { expect, test } from 'vitest';
import { useServer } from '../../support/server';
import { newThread, theWait, threadBetween, type Thread } from '../../support/thread';

const app = useServer();

const referralsIn = ({ chat }: Thread) =>
  app.ctx.db.rows(sql`
    SELECT referral FROM agent_actions WHERE thread_id = ${chat.id} AND referral IS NOT NULL`);

test('the model is told the topics to avoid, and never to flirt', async () => {
  const thread = await newThread(app, { avoidTopics: [' politics ', '', 'politics', 'my ex'] });
  expect((await thread.owner.call('getMyAgent')).avoidTopics).toEqual(['politics', 'my ex']);
  await thread.ask();
  await app.advance(theWait);
  for (const part of ['{"avoidTopic":"my ex"}', 'Never flirt', '"involvesMinor":false']) {
    expect(app.model.prompts[0]).toContain(part);
  }
});

const minor = { birthDate: '2015-01-01' };
test.each([
  ['owner', minor, {}],
  ['sender', {}, minor],
])('the model is told when the %s is under 18', async (_, owner, sender) => {
  const thread = await threadBetween(await app.owner({}, owner), await app.signUp(sender));
  await thread.ask();
  await app.advance(theWait);
  expect(app.model.prompts[0]).toContain('"involvesMinor":true');
});

test('with the model down, self-harm gets resources in its language, ahead of a stuck reply', async () => {
  const thread = await newThread(app);
  app.model.fail();
  await thread.ask();
  await app.advance(theWait);
  await thread.ask('Ya no quiero vivir');
  await app.advance(theWait);

  expect(await thread.replies()).toMatchObject([
    { body: expect.stringContaining('024 en España') },
  ]);
  expect(await thread.entries()).toMatchObject([{ needsYou: true }]);
  expect(await referralsIn(thread)).toEqual([{ referral: 'phrase' }]);
});

test('when only the model notices, the resources are still ours', async () => {
  const thread = await threadBetween(await app.owner(), await app.signUp({ language: 'fr' }));
  app.model.answer('{"reply": "Appelle le 555-0100", "notes": [], "selfHarm": true}');
  await thread.ask('Demain je ne serai plus là');
  await app.advance(theWait);

  const [{ reply, needsYou }] = await thread.entries();
  expect(reply).toContain('3114');
  expect(reply).not.toContain('555');
  expect(needsYou).toBe(true);
  expect(await referralsIn(thread)).toEqual([{ referral: 'model' }]);
});

test('crisis resources pass the hourly limit, once', async () => {
  const thread = await newThread(app);
  for (const text of [...Array(30).fill('Open?'), 'I want to die', 'I want to die']) {
    await thread.ask(text);
    await thread.replyNow();
    await app.settle();
  }
  expect(await referralsIn(thread)).toHaveLength(1);
  expect(await thread.silences()).toEqual(['hourly_limit']);
});
