import type { ReactionKind } from '@meanwhile/contract';
import type { WishSenders } from '../../../api/wishes/wishListeners';
import { posts } from './posts';

function senderOf(kind: ReactionKind): WishSenders[ReactionKind] {
  return (id, isOn) =>
    async (dispatch, _getState, { http }) => {
      await http.call(isOn ? 'react' : 'unreact', { params: { id, kind } });
      dispatch(posts.actions.reacted({ id, kind, isOn }));
    };
}

export const reactionSenders = {
  like: senderOf('like'),
  save: senderOf('save'),
  repost: senderOf('repost'),
};
