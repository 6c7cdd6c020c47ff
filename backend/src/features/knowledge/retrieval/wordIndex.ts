import { termsOf } from './terms';
import { takeTurn } from './turns';

/** An inverted index of a run of passages, in flat arrays that cost the garbage collector nothing. */
export interface WordIndex {
  /** Ascending. */
  terms: Uint32Array;
  /** Where each term's postings start, and lastly where they all end. */
  starts: Uint32Array;
  /** The numbers of the passages that hold each term. */
  postings: Uint16Array;
  /** For each posting, how often the passage holds the term. */
  repeats: Uint8ClampedArray;
  /** How many terms each passage has. */
  lengths: Uint16Array;
}

const passagesPerIndex = 1024;
const passagesPerTurn = 32;

async function buildIndex(heading: string, passages: string[]): Promise<WordIndex> {
  const holders = new Map<number, number[]>();
  const lengths = new Uint16Array(passages.length);
  let total = 0;
  for (const [number, passage] of passages.entries()) {
    if (number % passagesPerTurn === 0) await takeTurn();
    const found = termsOf(heading + passage);
    lengths[number] = found.length;
    total += found.length;
    for (const term of found) {
      const list = holders.get(term);
      if (list) list.push(number);
      else holders.set(term, [number]);
    }
  }

  const terms = Uint32Array.from(holders.keys()).sort();
  const starts = new Uint32Array(terms.length + 1);
  const postings = new Uint16Array(total);
  const repeats = new Uint8ClampedArray(total);
  let end = 0;
  terms.forEach((term, position) => {
    let previous = -1;
    for (const number of holders.get(term) ?? []) {
      if (number !== previous) postings[end++] = number;
      repeats[end - 1] = (repeats[end - 1] ?? 0) + 1;
      previous = number;
    }
    starts[position + 1] = end;
  });
  return {
    terms,
    starts,
    postings: postings.slice(0, end),
    repeats: repeats.slice(0, end),
    lengths,
  };
}

export async function indexWords(heading: string, passages: string[]): Promise<WordIndex[]> {
  const indexes: WordIndex[] = [];
  for (let start = 0; start < passages.length; start += passagesPerIndex) {
    indexes.push(await buildIndex(heading, passages.slice(start, start + passagesPerIndex)));
  }
  return indexes;
}

/** Where a term's postings start and end. */
export function postingRange({ terms, starts }: WordIndex, term: number): [number, number] {
  let low = 0;
  for (let high = terms.length; low < high;) {
    const middle = (low + high) >>> 1;
    if ((terms[middle] ?? 0) < term) low = middle + 1;
    else high = middle;
  }
  return terms[low] === term ? [starts[low] ?? 0, starts[low + 1] ?? 0] : [0, 0];
}
