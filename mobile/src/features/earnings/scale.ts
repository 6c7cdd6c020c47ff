const ROUND_STEPS = [1, 2, 3, 4, 6, 8, 10];

/** The round number at the top of a chart. Its half is a whole number too. */
export function ceilingFor(highest: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highest, 10)));
  return Math.min(...ROUND_STEPS.map((step) => step * magnitude).filter((top) => top >= highest));
}
