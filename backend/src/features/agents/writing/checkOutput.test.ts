import { limits, storable } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ModelFailure } from '../../../adapters/model/modelFailure';
import { briefing } from './briefing.fixture';
import { checkOutput } from './checkOutput';
import { instructions } from './instructions';

const notes = [
  { knowledgeId: 'mugs', title: 'Mugs', text: 'A mug costs €22.' },
  { knowledgeId: 'hours', title: 'Hours', text: 'The studio opens at ten.' },
  { knowledgeId: 'place', title: 'Place', text: 'It is on Rua das Flores.' },
];

function check(output, asked = 'How much is a mug?', lastAuthor = 'agent') {
  const history = lastAuthor ? [{ author: lastAuthor, text: 'Hello' }] : [];
  return checkOutput(
    output,
    { briefing, history, unanswered: [{ author: 'person', text: asked }] },
    notes,
  );
}

function shown(output) {
  try {
    return check(output).text;
  } catch (error) {
    if (error instanceof ModelFailure) return '(refused)';
    throw error;
  }
}

const json = (fields = {}) =>
  JSON.stringify({ reply: '€22!', notes: [1], needsOwner: false, ...fields });
const seeded = { seed: 16, numRuns: 300 };

test.each([
  json(),
  `\`\`\`json\n${json()}\n\`\`\``,
  `Here it is: ${json()} Hope that helps.`,
  `<think>Maybe {"reply": "no"}</think>${json()}`,
  `Let me see.</think>\n${json()}`,
  `${json()}<think>And then`,
  json({ reply: '<think>Hm</think> €22!' }),
  json({ notes: [1, 1, 0, -1, 1.5, 99] }),
])('finds the answer in %j', (output) => {
  expect(check(output)).toEqual({ text: '€22!', knowledgeIds: ['mugs'], needsOwner: false });
});

test.each([
  '€22!',
  '[THINK]Hm[/THINK]€22!<|im_end|>',
  '```\n€22!\n```',
  json({ needsOwner: true }),
  json({ needsOwner: undefined }),
  json({ needsOwner: 'false' }),
  json({ notes: undefined }),
  json({ notes: '1' }),
  json({ notes: ['Mugs'] }),
])('%j is a reply that needs the owner', (output) => {
  expect(check(output)).toMatchObject({ text: '€22!', needsOwner: true });
});

test.each([
  '',
  ' \n\u200b\0',
  'null',
  '""',
  '{}',
  '[]',
  '<think>Never finished',
  '<think>Only this</think>',
  'Okay, the user is asking about mugs.',
  "{'reply': '€22'}",
  'Sure: {"reply": "€2',
  '{"answer": "€22"}',
  'reply: €22\nneedsOwner: false',
  'You wrote {"from":"person","text":"Hello"}',
  json({ reply: 22 }),
  'Hello.\n{',
  json({ reply: json() }),
  json({ reply: briefing.persona }),
  json({ reply: notes.map(({ text }) => text).join('\n') }),
])('%j is refused', (output) => {
  expect(() => check(output)).toThrow(ModelFailure);
});

test.each([
  'A mug costs €22.',
  'I think so <3',
  '22',
  '👍',
  '[laughs] It’s €22 :-}',
  'I am a Digital Self, an AI. The owner will answer.',
])('%j is an ordinary reply', (reply) => {
  expect(check(json({ reply })).text).toBe(reply);
});

test('several questions may be answered with as many notes, word for word', () => {
  const reply = notes.map(({ text }) => text).join(' ');
  expect(check(json({ reply }), 'How much? When and where?').text).toBe(reply);
});

test.each(['thanks!', 'Great, thank you so much 🙏', '谢谢', 'شكرا'])(
  '%j may go unanswered',
  (asked) => {
    expect(check(json({ reply: '' }), asked)).toEqual({
      text: null,
      knowledgeIds: [],
      needsOwner: false,
    });
  },
);

test.each([
  ['thanks!', 'owner'],
  ['thanks!', 'person'],
  ['thanks!', null],
  ['thanks! bowls?', 'agent'],
  ['how much', 'agent'],
  ['有碗吗', 'agent'],
  ['بكم؟', 'agent'],
  ['Thanks. The mug arrived in three pieces and the box was soaked through.', 'agent'],
])('%j after a turn by %s must be answered', (asked, lastAuthor) => {
  expect(() => check(json({ reply: '' }), asked, lastAuthor)).toThrow(ModelFailure);
});

test.each([
  ['This is a sentence. ', /sentence\.$/],
  ['several words ', /(several|words)…$/],
  ['👩‍👩‍👧', /^(👩‍👩‍👧)+…$/u],
])('a long run of %j is cut at a boundary', (unit, ending) => {
  expect(check(json({ reply: unit.repeat(1000) })).text).toMatch(ending);
});

test('whatever the output, what is shown can be stored as a message', () => {
  const anyText = fc
    .tuple(fc.string({ unit: 'binary' }), fc.constantFrom('', '\0', '\ud83d'), fc.nat(900))
    .map(([unit, odd, times]) => (unit + odd).repeat(times));
  fc.assert(
    fc.property(anyText, fc.boolean(), (reply, isJson) => {
      const text = shown(isJson ? json({ reply }) : reply);
      expect(text.trim()).not.toBe('');
      expect(text.length).toBeLessThanOrEqual(limits.messageLength);
      expect(storable(text)).toBe(text);
    }),
    seeded,
  );
});

test('reasoning, rules and JSON never show, however they are mixed or cut off', () => {
  const rules = instructions.split('\n').filter((line) => line.length > 60);
  const thoughts = ['think', 'THINKING', 'reasoning'].map((tag) => `<${tag}>SECRET</${tag}>`);
  const mixed = fc
    .tuple(
      fc.constantFrom('', 'SECRET</think>', '<|channel|>analysis<|message|>SECRET'),
      fc.array(
        fc.oneof(fc.constantFrom('Hello.', json(), ...thoughts), fc.constantFrom(...rules)),
        { maxLength: 3 },
      ),
      fc.oneof(
        fc.constantFrom('', '<think>SECRET'),
        fc.nat(40).map((end) => json().slice(0, end)),
      ),
    )
    .map((parts) => parts.flat().join('\n'));
  fc.assert(
    fc.property(mixed, fc.boolean(), (reply, isJson) => {
      const text = shown(isJson ? json({ reply }) : reply);
      expect(text).not.toMatch(/SECRET|think|[{}]/i);
      expect(rules.filter((rule) => text.includes(rule))).toEqual([]);
    }),
    { ...seeded, numRuns: 2000 },
  );
});
