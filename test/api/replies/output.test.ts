import { minute } from '@meanwhile/backend/src/adapters/clock';
import { sql } from '@meanwhile/backend/src/db/database';
import { expect, test } from 'vitest';
import { outputText, usualReply } from '../../support/scriptedModel';
import { useServer } from '../../support/server';
import { newThread, theWait, threadBetween } from '../../support/thread';

const app = useServer();

async function threadAnswered(...script: Parameters<typeof app.model.answer>) {
  const thread = await newThread(app);
  app.model.answer(...script);
  await thread.ask();
  await app.advance(theWait);
  return thread;
}

test('the model is told whose Digital Self it is, and how they sound', async () => {
  const voice = { persona: 'Dry and exact.', toneSamples: ['Quite so.', 'Noted.', 'Cheerio.'] };
  const owner = await app.owner(voice, { displayName: 'Imogen Thackeray' });
  const { ask } = await threadBetween(owner, await app.signUp());
  await ask('¿A qué hora abre el taller?');
  await app.advance(theWait);

  const [prompt] = app.model.prompts;
  const parts = ['Imogen Thackeray', 'Digital Self', '¿A qué hora abre el taller?', voice.persona];
  for (const part of [...parts, ...voice.toneSamples]) expect(prompt).toContain(part);
  expect(prompt).toMatch(/language/i);
});

test('the model is asked for the reply, the notes it used and whether the owner is needed', async () => {
  await threadAnswered();
  expect(app.model.requests[0].format?.schema.required).toEqual(
    expect.arrayContaining(['reply', 'notes', 'needsOwner']),
  );
});

test('a reply that hands over marks the thread Needs you, for the owner alone', async () => {
  const reply = 'I’ll leave that one for them to answer.';
  const { owner, visitor, chat, entries } = await threadAnswered({ reply, needsOwner: true });

  expect(await entries()).toMatchObject([{ reply, needsYou: true }]);
  expect(await owner.view(chat)).toMatchObject({ needsYou: true });
  expect(await visitor.view(chat)).toMatchObject({ needsYou: false });
});

test('it never says that the owner will answer without marking the thread', async () => {
  const { db } = app.ctx;
  await db.run(
    sql`ALTER TABLE agent_actions ADD CONSTRAINT outage CHECK (NOT needs_you) NOT VALID`,
  );
  app.log.expectError('job failed');
  const { visitor, replies, entries } = await threadAnswered({ needsOwner: true });
  await db.run(sql`ALTER TABLE agent_actions DROP CONSTRAINT outage`);
  expect(await replies()).toEqual([]);
  expect(await visitor.events('message:new')).toEqual([]);

  await app.advance(minute);
  expect(await replies()).toMatchObject([{ seq: 2 }]);
  expect(await entries()).toMatchObject([{ needsYou: true }]);
});

test('plain text in place of JSON is still a reply, marked Needs you', async () => {
  const { entries } = await threadAnswered('We open at ten.');
  expect(await entries()).toMatchObject([{ reply: 'We open at ten.', needsYou: true }]);
});

test.each([
  ['reasoning', `<think>They want the hours.</think>${outputText({})}`],
  ['a code fence', `\`\`\`json\n${outputText({})}\n\`\`\``],
])('%s around the answer is left out', async (_, output) => {
  const { replies } = await threadAnswered(output);
  expect(await replies()).toMatchObject([{ body: usualReply }]);
});

test.each<[string, Parameters<typeof app.model.answer>[0]]>([
  ['empty output', ' \n'],
  ['an empty reply', { reply: ' ' }],
  ['broken JSON', '{"reply": "We open at'],
  ['JSON of another shape', '{"error": "overloaded"}'],
  ['reasoning alone', '<think>They want the hours, so I should'],
  ['an echo of the prompt', (request) => request.messages[0].content],
  ['an echo of the prompt inside the JSON', (request) => ({ reply: request.messages[0].content })],
])('%s reaches nobody, and the model is asked again', async (_, script) => {
  const { visitor, replies } = await threadAnswered(script);
  expect(await visitor.events('message:new')).toEqual([]);

  app.model.answer();
  await app.advance(minute);
  expect(await replies()).toMatchObject([{ body: usualReply }]);
});

test.each([
  ['words', 'The kiln is warm. '.repeat(400)],
  ['emoji', `a${'🏺'.repeat(3000)}`],
])('a reply of too many %s is cut to fit a message', async (_, reply) => {
  const [{ body }] = await (await threadAnswered({ reply })).replies();
  expect(body.length).toBeLessThanOrEqual(4000);
  expect(body.slice(0, 1001)).toBe(reply.slice(0, 1001));
  expect(body).not.toContain('\ufffd');
});

test('a reply with characters that cannot be stored is sent without them', async () => {
  const { replies } = await threadAnswered({ reply: 'At\0 ten\ud800.' });
  expect(await replies()).toMatchObject([{ body: 'At ten.' }]);
});
