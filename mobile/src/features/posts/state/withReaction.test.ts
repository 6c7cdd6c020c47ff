import { reactionKind, type Post } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withReaction } from './withReaction';

const post = { counts: { replies: 1, likes: 5, reposts: 2 }, yourReactions: [] } as unknown as Post;

test('however often you react, you count once or not at all', () => {
  const taps = fc.array(fc.tuple(fc.constantFrom(...reactionKind.options), fc.boolean()));
  fc.assert(
    fc.property(taps, (steps) => {
      const last = new Map(steps);
      const { counts } = steps.reduce((now, [kind, isOn]) => withReaction(now, kind, isOn), post);
      expect(counts).toEqual({
        replies: 1,
        likes: last.get('like') ? 6 : 5,
        reposts: last.get('repost') ? 3 : 2,
      });
    }),
    { seed: 1 },
  );
});
