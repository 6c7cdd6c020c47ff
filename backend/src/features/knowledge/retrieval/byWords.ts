import { termsOf } from './terms';
import { postingRange, type WordIndex } from './wordIndex';

// The usual constants of BM25.
const k1 = 1.2;
const b = 0.75;
// The commonest terms of a long query cost the most and say the least.
const mostTerms = 96;

/**
 * Scores the passages of these indexes, in their order, with BM25. A score is a share of what a
 * passage holding the whole query would get, so the best of several poor matches is still low.
 */
export function wordScorer(indexes: WordIndex[]): (query: string) => Float32Array {
  let count = 0;
  let totalLength = 0;
  for (const { lengths } of indexes) {
    count += lengths.length;
    for (const length of lengths) totalLength += length;
  }

  const frequencies = new Map<number, number>();
  function frequencyOf(term: number): number {
    let frequency = frequencies.get(term);
    if (frequency !== undefined) return frequency;
    frequency = 0;
    for (const index of indexes) {
      const [start, end] = postingRange(index, term);
      frequency += end - start;
    }
    frequencies.set(term, frequency);
    return frequency;
  }

  function addTerm(scores: Float32Array, term: number, weight: number): void {
    const perLength = (k1 * b * count) / totalLength;
    let first = 0;
    for (const index of indexes) {
      const { postings, repeats, lengths } = index;
      const [start, end] = postingRange(index, term);
      for (let at = start; at < end; at++) {
        const number = postings[at] ?? 0;
        const times = repeats[at] ?? 0;
        const damping = k1 * (1 - b) + perLength * (lengths[number] ?? 0);
        const gain = (weight * times * (k1 + 1)) / (times + damping);
        scores[first + number] = (scores[first + number] ?? 0) + gain;
      }
      first += lengths.length;
    }
  }

  return (query) => {
    const terms = [...new Set(termsOf(query))].map((term) => {
      const frequency = frequencyOf(term);
      return {
        term,
        frequency,
        rarity: Math.log(1 + (count - frequency + 0.5) / (frequency + 0.5)),
      };
    });
    const fullMatch = terms.reduce((sum, { rarity }) => sum + rarity, 0);
    const rarest = terms
      .filter(({ frequency }) => frequency > 0)
      .sort((one, other) => one.frequency - other.frequency)
      .slice(0, mostTerms);

    const scores = new Float32Array(count);
    for (const { term, rarity } of rarest) addTerm(scores, term, rarity / fullMatch);
    return scores;
  };
}
