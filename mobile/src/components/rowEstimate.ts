/**
 * The `estimatedItemSize` of a list. Legend List sizes its pool of rows from it once, for the
 * screen alone, but later fills about twice that height. A truer estimate runs the pool dry.
 */
export function rowEstimate(shortestRow: number): number {
  return shortestRow / 2;
}
