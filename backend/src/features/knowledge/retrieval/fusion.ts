import { best } from './best';
import { cosine, signsInCommon, type Vectors } from './vectors';

/** Vectors, with the position of their first passage among all that are searched. */
export interface PlacedVectors {
  first: number;
  vectors: Vectors;
}

const shortlistLength = 200;
const sampleSize = 128;

function shortlistByMeaning(query: Vectors, runs: PlacedVectors[], count: number): number[] {
  const agreement = new Float32Array(count);
  for (const { first, vectors } of runs) {
    for (let number = 0; number < vectors.count; number++) {
      agreement[first + number] = signsInCommon(query, vectors, number);
    }
  }
  return best(agreement, shortlistLength);
}

/**
 * Ranks passages by words and meaning, in equal parts. Meaning is scaled from 0, the cosine of an
 * ordinary passage, to 1, so that models whose cosines crowd together weigh as much as others.
 */
export function fuse(wordScores: Float32Array, query: Vectors, runs: PlacedVectors[]): number[] {
  function similarity(position: number): number | undefined {
    const run = runs.find(({ first, vectors }) => position < first + vectors.count);
    return run && run.first <= position
      ? cosine(query, run.vectors, position - run.first)
      : undefined;
  }

  const perRun = Math.ceil(sampleSize / runs.length);
  const sample = runs.flatMap(({ vectors }) => {
    const length = Math.min(perRun, vectors.count);
    return Array.from({ length }, (_, step) =>
      cosine(query, vectors, Math.floor((step * vectors.count) / length)),
    );
  });
  const ordinary = sample.reduce((sum, value) => sum + value, 0) / sample.length;

  const candidates = new Set([
    ...best(wordScores, shortlistLength),
    ...shortlistByMeaning(query, runs, wordScores.length),
  ]);
  return [...candidates]
    .map((position) => {
      const words = wordScores[position] ?? 0;
      const alike = similarity(position);
      // Until a passage is embedded, its words speak for its meaning too.
      const meaning = alike === undefined ? words : (alike - ordinary) / (1 - ordinary || 1);
      return { position, score: words + meaning };
    })
    .sort((one, other) => other.score - one.score)
    .map(({ position }) => position);
}
