import { hour } from '../../adapters/clock';
import type { Place } from '../posts/place';

export interface Candidate {
  authorId: string;
  place: Place;
  /** Likes, with replies counted twice and reposts three times. */
  engagement: number;
  /** How many of the reader's people follow the author. */
  vouchers: number;
}

/** How many other posts stand between two of one author, where there are enough. */
const authorGap = 2;

function score({ place: [createdAt], engagement, vouchers }: Candidate, now: Date): number {
  const hoursOld = Math.max(0, now.getTime() - Date.parse(createdAt)) / hour;
  return ((1 + Math.log1p(engagement)) * (1 + Math.log1p(vouchers))) / (hoursOld + 2);
}

/** Best first, with each author's posts kept apart. Equals keep the order given. */
export function rank(candidates: Candidate[], now: Date): Candidate[] {
  const waiting = candidates.toSorted((one, other) => score(other, now) - score(one, now));
  const ranked: Candidate[] = [];

  function nextApart(gap: number): number {
    if (gap === 0) return 0;
    const justShown = ranked.slice(-gap).map(({ authorId }) => authorId);
    const index = waiting.findIndex(({ authorId }) => !justShown.includes(authorId));
    return index === -1 ? nextApart(gap - 1) : index;
  }

  while (waiting.length > 0) ranked.push(...waiting.splice(nextApart(authorGap), 1));
  return ranked;
}
