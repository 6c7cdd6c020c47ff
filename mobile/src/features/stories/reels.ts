import type { Post } from '@meanwhile/contract';

/** The ids of stories in the order of playing, one list for each person. */
export type Reels = string[][];

type Lifetime = Pick<Post, 'expiresAt' | 'isHighlight'>;

export function msLeft({ expiresAt }: Lifetime, now: number): number {
  return expiresAt ? Date.parse(expiresAt) - now : Infinity;
}

export function canBeSeen(story: Lifetime, now: number): boolean {
  return story.isHighlight || msLeft(story, now) > 0;
}

export interface Place {
  id: string;
  reel: string[];
  previous?: string;
  next?: string;
  previousPerson?: string;
  nextPerson?: string;
}

/** Where `wantedId` is among the stories that remain. If it is gone, the next takes its place. */
export function findPlace(reels: Reels, wantedId: string, remaining: string[]): Place | undefined {
  const remains = (id: string): boolean => remaining.includes(id);
  const all = reels.flat();
  const id = all.slice(all.indexOf(wantedId)).find(remains);
  if (!id) return undefined;
  const left = reels.map((reel) => reel.filter(remains)).filter((reel) => reel.length);
  const person = left.findIndex((reel) => reel.includes(id));
  const order = left.flat();
  return {
    id,
    reel: left[person] ?? [],
    previous: order[order.indexOf(id) - 1],
    next: order[order.indexOf(id) + 1],
    previousPerson: left[person - 1]?.[0],
    nextPerson: left[person + 1]?.[0],
  };
}
