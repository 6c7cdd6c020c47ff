/** The positions of the highest scores, highest first. Ties keep their order. */
export function best(scores: Float32Array, count: number): number[] {
  const scoreAt = (position = 0): number => scores[position] ?? 0;
  const trim = (positions: number[]): number[] =>
    positions.sort((one, other) => scoreAt(other) - scoreAt(one)).slice(0, count);

  let kept: number[] = [];
  let toBeat = -Infinity;
  for (let position = 0; position < scores.length; position++) {
    if (scoreAt(position) <= toBeat) continue;
    if (kept.push(position) < 2 * count) continue;
    kept = trim(kept);
    toBeat = scoreAt(kept.at(-1));
  }
  return trim(kept);
}

/** The first of each ranking, then the second of each, and so on, with no repeats. */
export function interleave(rankings: number[][]): number[] {
  const depth = Math.max(0, ...rankings.map((ranking) => ranking.length));
  const rounds = Array.from({ length: depth }, (_, rank) =>
    rankings.flatMap((ranking) => ranking[rank] ?? []),
  );
  return [...new Set(rounds.flat())];
}
