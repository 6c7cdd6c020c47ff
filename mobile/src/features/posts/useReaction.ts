import type { Post, ReactionKind } from '@meanwhile/contract';
import { selectWished, wished } from '../../api/wishes/wishes';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { withReaction } from './state/withReaction';

interface Reaction {
  isOn: boolean;
  counts: Post['counts'];
  toggle(): void;
}

/** Shows the change at once, offline too. */
export function useReaction(post: Post, kind: ReactionKind): Reaction {
  const dispatch = useAppDispatch();
  const isOn =
    useAppSelector((state) => selectWished(state, kind, post.id)) ??
    post.yourReactions.includes(kind);
  return {
    isOn,
    counts: withReaction(post, kind, isOn).counts,
    toggle: () => dispatch(wished({ kind, id: post.id, value: !isOn })),
  };
}
