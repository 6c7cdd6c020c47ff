import { termBits, termsOf } from './terms';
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

const passagesPerIndex = 512;
const passagesPerTurn = 32;

async function buildIndex(heading: string, passages: string[]): Promise<WordIndex> {
  // Each is a term and its passage in one number, so that a typed array's own sort can order them.
  const found: number[] = [];
  const lengths = new Uint16Array(passages.length);
  for (const [number, passage] of passages.entries()) {
    if (number % passagesPerTurn === 0) await takeTurn();
    const inPassage = termsOf(heading + passage);
    lengths[number] = inPassage.length;
    for (const term of inPassage) found.push(term * passagesPerIndex + number);
  }
  return { lengths, ...invert(new Float64Array(found).sort()) };
}

function invert(found: Float64Array): Omit<WordIndex, 'lengths'> {
  const terms: number[] = [];
  const starts: number[] = [];
  const postings = new Uint16Array(found.length);
  const repeats = new Uint8ClampedArray(found.length);
  let end = 0;
  for (const pair of found) {
    const term = Math.floor(pair / passagesPerIndex);
    const holder = pair - term * passagesPerIndex;
    const isNewTerm = term !== terms.at(-1);
    if (isNewTerm) {
      terms.push(term);
      starts.push(end);
    }
    if (isNewTerm || holder !== postings[end - 1]) postings[end++] = holder;
    repeats[end - 1] = (repeats[end - 1] ?? 0) + 1;
  }
  starts.push(end);
  return {
    terms: new Uint32Array(terms),
    starts: new Uint32Array(starts),
    postings: postings.slice(0, end),
    repeats: repeats.slice(0, end),
  };
}

export async function indexWords(heading: string, passages: string[]): Promise<WordIndex[]> {
  const indexes: WordIndex[] = [];
  for (let start = 0; start < passages.length; start += passagesPerIndex) {
    indexes.push(await buildIndex(heading, passages.slice(start, start + passagesPerIndex)));
  }
  return indexes;
}

/** Where a term is in `terms`, or -1. */
export function positionOf({ terms }: WordIndex, term: number): number {
  // Hashes are spread evenly, so a term's value says about where it is. A few steps do the rest.
  const last = terms.length - 1;
  let at = 0;
  for (let guess = 0; guess < 3; guess++) {
    const distance = (((term - (terms[at] ?? 0)) * last) / (1 << termBits)) | 0;
    at = Math.max(0, Math.min(last, at + distance));
  }
  while (at > 0 && (terms[at] ?? 0) > term) at--;
  while (at < last && (terms[at] ?? 0) < term) at++;
  return terms[at] === term ? at : -1;
}
