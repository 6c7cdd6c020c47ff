import type { Audience, NewPost, Person } from '@meanwhile/contract';

/** Who gets to see something that is posted. */
export interface Reach {
  audience: Audience;
  hiddenFrom: Person[];
  ageRestricted: boolean;
}

export const everyone: Reach = { audience: 'public', hiddenFrom: [], ageRestricted: false };

export function toPostFields({
  audience,
  hiddenFrom,
  ageRestricted,
}: Reach): Pick<NewPost, keyof Reach> {
  return { audience, ageRestricted, hiddenFrom: hiddenFrom.map(({ id }) => id) };
}
