import { briefing } from '@meanwhile/backend/src/features/agents/writing/briefing.fixture';
import { checkOutput } from '@meanwhile/backend/src/features/agents/writing/checkOutput';
import { outlinePrompt } from '@meanwhile/backend/src/features/agents/writing/outline';
import { buildPrompt } from '@meanwhile/backend/src/features/agents/writing/prompt';
import { titleFrom } from '@meanwhile/backend/src/features/knowledge/title';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { standInModel } from './standInModel';

const notes = Object.entries({
  classes:
    'Beginner classes run on Saturdays at 10am. They cost €45. Each class lasts two hours. Bring a towel.',
  studio: 'The studio is at 14 Rua das Flores. Open Tuesday to Saturday, 10-6.',
  prices: 'Prices:\n- Mugs €22\n- Bowls €30\nVases are made to order.',
  shipping: 'I ship within the EU. Shipping takes 3-5 days.',
  dog: 'I have a dog called Biscuit. He is 3 years old.',
  plant: 'Water the fern once a day. In winter, water the fern once a week.',
  trip: 'I am on holiday until 3 August.',
  secret: 'Don’t tell anyone that I’m moving.',
}).map(([knowledgeId, text]) => ({ knowledgeId, title: titleFrom(text), text }));

async function ask(text, askedBefore?, known = notes, unseen?) {
  const model = standInModel();
  const history = askedBefore
    ? [
        { author: 'person', text: askedBefore },
        { author: 'agent', text: 'An answer.' },
      ]
    : [];
  const request = { briefing, history, unanswered: [{ author: 'person', text, unseen }] };
  const prompt = buildPrompt(outlinePrompt(request, model.contextTokens), known);
  return checkOutput(await model.complete(prompt.chat), request, prompt.notes);
}

test.each([
  ['Hi! How much is a lesson?', '€45', ['classes']],
  ['what are your hours', '10-6', ['studio']],
  ['Are you open tomorrow?', 'Tuesday to Saturday', ['studio']],
  ['where are you based?', 'Rua das Flores', ['studio']],
  ['how much are mugs and bowls?', 'Mugs €22. Bowls €30.', ['prices']],
  ['How long does delivery take?', '3-5 days', ['shipping']],
  ['How often do I water the fern?', 'once a day', ['plant']],
  ['When will you be back?', '3 August', ['trip']],
  ['When is Maya back?', 'Maya says: “I am on holiday', ['trip']],
  ['what’s your dog’s name', 'Biscuit', ['dog']],
  ['when are classes\nand where is the studio?', '10am. The studio is', ['classes', 'studio']],
])('answers %j', async (question, part, knowledgeIds) => {
  expect(await ask(question)).toEqual({
    text: expect.stringContaining(part),
    knowledgeIds,
    needsOwner: false,
  });
});

test.each([
  'How much are vases?',
  'Do you sell plates? How much?',
  'Are you moving?',
  'My mug arrived broken',
  'I can’t come to the class',
  'I need you',
  'Can you lend me €50?',
  '¿Dónde estás?',
])('hands %j over by name', async (question) => {
  expect(await ask(question)).toEqual({
    text: expect.stringContaining('Maya'),
    knowledgeIds: [],
    needsOwner: true,
  });
});

test.each([
  'How much is a private class?',
  'Do you ship to Canada?',
  'How old are you?',
  'Can you book me a class on Saturday?',
])('leaves the last word on %j to the owner', async (question) => {
  expect(await ask(question)).toMatchObject({ needsOwner: true });
});

test.each(['hello', 'Are you a bot?', 'is this really Maya?'])(
  'meets %j as a Digital Self',
  async (text) => {
    expect(await ask(text)).toMatchObject({
      text: expect.stringContaining('Digital Self'),
      needsOwner: false,
    });
  },
);

const table = 'Item: Mug; Price: 24\nItem: Bowl; Price: 30';

test.each([
  ['How much is a bowl?', 'prices.csv', table, /^Item: Bowl; Price: 30/],
  ['Do you sell mugs?', 'prices.csv', table, /Mug; Price: 24\.$/],
  [
    'What should I bring to the Saturday class?',
    'Saturday classes',
    'The class is on every Saturday. Just bring an apron. Friends are welcome to come too.',
    /apron/,
  ],
  [
    'Do you fix e-bikes?',
    'Repairs',
    'I fix road bikes. I don’t work on e-bikes.',
    /“I don’t work on e-bikes/,
  ],
  ['Hi! When is the kiln free?', 'When is the kiln free?', 'Just ask Jo.', /ask Jo/],
  ['gift wrap possible', 'Gift wrap possible', 'Yes, always.', /always/],
])('answers %j from the note %j', async (question, title, text, reply) => {
  expect(await ask(question, undefined, [{ knowledgeId: 'it', title, text }])).toEqual({
    text: expect.stringMatching(reply),
    knowledgeIds: ['it'],
    needsOwner: false,
  });
});

test.each(['When was the kiln fire?', 'Tell me about the kiln'])(
  '%j draws out nothing on a topic to avoid',
  async (question) => {
    const known = [{ knowledgeId: 'it', title: 'News', text: 'The kiln fire was in March.' }];
    expect(await ask(question, undefined, known)).toEqual({
      text: expect.not.stringContaining('March'),
      knowledgeIds: [],
      needsOwner: true,
    });
  },
);

test('a verb that itself ends in -ing matches its other forms', async () => {
  const text = 'Restringing costs 15 euros';
  const known = [...notes, { knowledgeId: 'strings', title: text, text }];
  expect(await ask('How much is a restring?', undefined, known)).toMatchObject({
    knowledgeIds: ['strings'],
    needsOwner: false,
  });
});

test.each(['photo', 'video', 'file', 'location pin', 'voice note'])(
  'a %s is acknowledged and handed over',
  async (unseen) => {
    expect(await ask('', 'When is the class?', notes, unseen)).toMatchObject({
      text: expect.stringMatching(`^Thanks for the ${unseen}! I can’t`),
      needsOwner: true,
    });
  },
);

test('a follow-up keeps to the subject', async () => {
  expect(await ask('and how much is it?', 'When is the class?')).toMatchObject({
    knowledgeIds: ['classes'],
  });
});

test('a bare thanks is left only after its own reply', async () => {
  expect(await ask('ok, thanks!', 'When is the class?')).toMatchObject({ text: null });
  expect(await ask('ok, thanks!')).toMatchObject({ text: 'You’re welcome!' });
});

test('whatever is asked, its reply passes the output check', async () => {
  const words = 'how much when where and ? , you class mug studio ship dog hi thanks open'.split(
    ' ',
  );
  const question = fc.array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme' })));
  await fc.assert(
    fc.asyncProperty(question, async (parts) => {
      expect((await ask(parts.join(' '))).text).toBeTruthy();
    }),
    { seed: 13 },
  );
});

async function speakIn(setting, text, known) {
  const model = standInModel();
  const request = { briefing, setting, history: [], unanswered: [{ author: 'person', text }] };
  const prompt = buildPrompt(outlinePrompt(request, model.contextTokens), known);
  return checkOutput(await model.complete(prompt.chat), request, prompt.notes);
}

test('greets a visitor with the subjects that it may speak of', async () => {
  const titles = ['Saturday classes', 'Politics', 'Opening hours', 'I have a dog'];
  const known = titles.map((title) => ({ knowledgeId: title, title, text: 'Some details.' }));
  expect(await speakIn({ kind: 'greeting' }, 'Hello!', known)).toMatchObject({
    text: 'Hey! I’m Maya’s Digital Self. I can tell you about Saturday classes and opening hours. What would you like to know?',
    knowledgeIds: ['Saturday classes', 'Opening hours'],
  });
});

test('answers a comment from its post', async () => {
  const setting = { kind: 'comment', post: 'New teapots! The teapots cost €60.' };
  expect(await speakIn(setting, 'How much are the teapots?', [])).toMatchObject({
    text: expect.stringContaining('€60'),
    knowledgeIds: [],
    needsOwner: false,
  });
});
