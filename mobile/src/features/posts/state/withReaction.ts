import type { Post, ReactionKind } from '@meanwhile/contract';

const counters = { like: 'likes', repost: 'reposts', save: null } as const;

/** The post with your reaction on or off. Asking for what already holds changes nothing. */
export function withReaction(post: Post, kind: ReactionKind, isOn: boolean): Post {
  const { counts, yourReactions } = post;
  if (yourReactions.includes(kind) === isOn) return post;
  const counter = counters[kind];
  return {
    ...post,
    counts: counter ? { ...counts, [counter]: counts[counter] + (isOn ? 1 : -1) } : counts,
    yourReactions: isOn ? [...yourReactions, kind] : yourReactions.filter((one) => one !== kind),
  };
}
