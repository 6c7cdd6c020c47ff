import { termsOf } from './terms';
import { positionOf, type WordIndex } from './wordIndex';

// The usual constants of BM25.
const k1 = 1.2;
const b = 0.75;
// The commonest terms of a query cost the most and say the least, so they are the ones left out.
const budget = { terms: 96, postings: 150_000 };
const large = { passages: 10_000, sampledIndexes: 12, terms: 32 };

/** A term's postings in one index, whose first passage is at `first` among all that are searched. */
interface Postings {
  index: WordIndex;
  first: number;
  start: number;
  end: number;
}

interface Term {
  hash: number;
  found: Postings[];
  frequency: number;
}

/** Index by index, in the order of the hashes: scattered reads of memory are what a search costs. */
function lookUp(indexes: WordIndex[], hashes: number[]): Term[] {
  const terms = hashes
    .toSorted((one, other) => one - other)
    .map((hash): Term => ({ hash, found: [], frequency: 0 }));
  let first = 0;
  for (const index of indexes) {
    for (const term of terms) {
      const position = positionOf(index, term.hash);
      if (position < 0) continue;
      const start = index.starts[position] ?? 0;
      const end = index.starts[position + 1] ?? 0;
      term.found.push({ index, first, start, end });
      term.frequency += end - start;
    }
    first += index.lengths.length;
  }
  return terms;
}

/** The terms that are rarest in an even sample of the indexes. */
function likelyRarest(indexes: WordIndex[], hashes: number[]): number[] {
  const step = Math.ceil(indexes.length / large.sampledIndexes);
  return lookUp(
    indexes.filter((_, at) => at % step === 0),
    hashes,
  )
    .sort((one, other) => one.frequency - other.frequency)
    .slice(0, large.terms)
    .map((term) => term.hash);
}

function addScores(
  scores: Float32Array,
  { index, first, start, end }: Postings,
  weight: number,
  meanLength: number,
): void {
  const { postings, repeats, lengths } = index;
  for (let at = start; at < end; at++) {
    const number = postings[at] ?? 0;
    const times = repeats[at] ?? 0;
    const damping = k1 * (1 - b + (b * (lengths[number] ?? 0)) / meanLength);
    const gain = (weight * times * (k1 + 1)) / (times + damping);
    scores[first + number] = (scores[first + number] ?? 0) + gain;
  }
}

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

  const known = new Map<number, Term>();
  return (query) => {
    const all = [...new Set(termsOf(query))];
    const hashes = count > large.passages ? likelyRarest(indexes, all) : all;
    const unknown = hashes.filter((hash) => !known.has(hash));
    for (const term of lookUp(indexes, unknown)) known.set(term.hash, term);
    const terms = hashes
      .flatMap((hash) => known.get(hash) ?? [])
      .map(({ found, frequency }) => ({
        found,
        frequency,
        rarity: Math.log(1 + (count - frequency + 0.5) / (frequency + 0.5)),
      }));
    const fullMatch = terms.reduce((sum, { rarity }) => sum + rarity, 0);
    const rarest = terms
      .filter(({ frequency }) => frequency > 0)
      .sort((one, other) => one.frequency - other.frequency)
      .slice(0, budget.terms);

    const scores = new Float32Array(count);
    let spent = 0;
    for (const { found, frequency, rarity } of rarest) {
      for (const postings of found)
        addScores(scores, postings, rarity / fullMatch, totalLength / count);
      if ((spent += frequency) > budget.postings) break;
    }
    return scores;
  };
}
