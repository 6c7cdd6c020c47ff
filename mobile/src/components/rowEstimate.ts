/** A tall phone, and what the list draws beyond both of its edges. */
const FILLED_HEIGHT = 1440;

/**
 * The `estimatedItemSize` of a list, which decides how many rows its first frame mounts. Legend List
 * sizes its pool of rows once, from this or from the rows at hand, whichever gives more. So a list
 * that starts with few rows must guess low, or the pool runs dry as it grows.
 */
export function rowEstimate(rowCount: number, shortestRow: number, usualRow = shortestRow): number {
  return rowCount * shortestRow < FILLED_HEIGHT ? shortestRow / 2 : usualRow;
}
