import type { Person } from '@meanwhile/contract';
import { shallowEqual } from 'react-redux';
import { selectWished } from '../../api/wishes/wishes';
import { useAppSelector } from '../../app/hooks';
import { useEntries, type ListQuery } from '../posts/list/useEntries';
import { msLeft } from './reels';
import { useStories } from './useStories';

export interface Ring {
  author: Person;
  storyIds: [string, ...string[]];
  firstUnseenId?: string;
}

/** One for each person with a story from the last 24 hours, unseen first. */
export function useRings(query: ListQuery): Ring[] {
  const entries = useEntries(query);
  const stories = useStories(
    entries.map(({ id }) => id),
    (story, now) => msLeft(story, now) > 0,
  );
  const unseen = useAppSelector(
    (state) => entries.filter(({ id, isSeen }) => !isSeen && !selectWished(state, 'storySeen', id)),
    shallowEqual,
  );

  const rings = new Map<string, Ring>();
  for (const { id, author } of stories) {
    const known = rings.get(author.id);
    known?.storyIds.push(id);
    const ring: Ring = known ?? { author, storyIds: [id] };
    ring.firstUnseenId ??= unseen.find((entry) => entry.id === id)?.id;
    rings.set(author.id, ring);
  }
  const all = [...rings.values()];
  return [
    ...all.filter((ring) => ring.firstUnseenId),
    ...all.filter((ring) => !ring.firstUnseenId),
  ];
}
