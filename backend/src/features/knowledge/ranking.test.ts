import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankPassages, splitIntoPassages } from './ranking';

const passage = (text) => ({ knowledgeId: 'note', title: '', text });

test('splitting loses nothing but spaces', () => {
  const unit = fc.constantFrom('word', ' ', '. ', '\n', '陶', '。', '🏺');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 900, size: 'max' }), (text) => {
      const parts = splitIntoPassages(passage(text)).map((part) => part.text);
      expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(parts.filter((part) => [...part].length > 402)).toEqual([]);
    }),
    { seed: 11 },
  );
});

const texts = ['The studio is in the old town.', 'A mug is €22.', '停车是免费的。', 'الشحن مجاني'];

test.each([
  ['How much are mugs?', 1],
  ['可以停车吗', 2],
  ['كم سعر الشحن؟', 3],
])('%s finds its passage', (question, index) => {
  expect(rankPassages(texts.map(passage), question)[0].text).toBe(texts[index]);
});
