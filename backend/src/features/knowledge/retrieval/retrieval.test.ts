import fc from 'fast-check';
import { expect, test } from 'vitest';
import { best, interleave } from './best';
import { wordScorer } from './byWords';
import { fuse } from './fusion';
import { splitIntoPassages } from './passages';
import { queriesFor } from './queries';
import { quantise, toVectors } from './vectors';
import { indexWords } from './wordIndex';

test('passages are short, split no character, and join into the text', () => {
  const unit = fc.constantFrom('word', ' ', '. ', '\n', '陶', '。', '🏺', '🏺'.repeat(99));
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (text) => {
      const passages = [...splitIntoPassages(text)];
      expect(passages.join('')).toBe(text);
      expect(passages.filter((passage) => passage.length > 400 || /\p{Cs}/u.test(passage))).toEqual(
        [],
      );
    }),
    { seed: 11 },
  );
});

const answers = [
  ['How much are mugs?', 'A mug costs €22.'],
  ['adress?', 'Our address: 4 Kiln Lane.'],
  ['cafe', 'Le CAFÉ ouvre tôt.'],
  ['Gibt es Kurse?', 'Töpferkurse finden samstags statt.'],
  ['Есть доставка?', 'Доставку оплачиваем мы.'],
  ['可以停车吗', '停车是免费的。'],
  ['駐車場はありますか', '駐車は無料です。'],
  ['배송은 얼마예요', '배송이 무료입니다.'],
  ['มีที่จอดรถไหม', 'จอดรถฟรี'],
  ['هل يوجد شحن؟', 'الشَّحْن مجاني'],
  ['दुकानें कहाँ', 'दुकान दस बजे खुलती है।'],
];

test.each(answers)('%s finds %s', async (question, answer) => {
  const texts = ['Nothing here.', ...answers.map(([, text]) => text)];
  const scores = wordScorer(await indexWords('', texts))(question);
  expect(texts[best(scores, 1)[0]]).toBe(answer);
});

test('a passage is found far into a long item', async () => {
  const texts = Array.from(
    { length: 12_000 },
    (_, number) => `You can still have glaze ${number} in the studio.`,
  );
  expect(
    best(
      wordScorer(await indexWords('', texts))(
        'Hello, do you still have any glaze 2345 in the studio?',
      ),
      1,
    ),
  ).toEqual([2345]);
});

test('picking the best agrees with a stable sort', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(9), { size: 'medium' }),
      fc.integer({ min: 1, max: 9 }),
      (scores, count) => {
        const sorted = [...scores.keys()].sort((one, other) => scores[other] - scores[one]);
        expect(best(Float32Array.from(scores), count)).toEqual(sorted.slice(0, count));
      },
    ),
    { seed: 12 },
  );
});

test('rankings take turns', () => {
  expect(interleave([[1, 2, 3], [4, 1], [5]])).toEqual([1, 4, 5, 2, 3]);
});

test('meaning outweighs a faint match of words, and a passage with no vector still competes', () => {
  const embeddings = Array.from({ length: 999 }, (_, at) => (at === 700 ? [1, -1] : [-1, 1]));
  const words = new Float32Array(1000).fill(0.1, 5, 6).fill(0.9, 0, 1);
  const runs = [{ first: 1, vectors: toVectors(quantise(embeddings), 2) }];
  expect(fuse(words, toVectors(quantise([[2, -2]]), 2), runs).slice(0, 3)).toEqual([0, 701, 5]);
});

test('a long burst makes few queries, and none of its questions is left out', () => {
  const questions = Array.from(
    { length: 50 },
    (_, number) => `Have you any of glaze number ${number}?`,
  );
  const queries = queriesFor(questions.join(' '), ['Hello']);
  expect(queries.length).toBeLessThanOrEqual(10);
  expect(questions.filter((question) => !queries.join().includes(question))).toEqual([]);
});
