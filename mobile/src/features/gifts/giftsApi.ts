import type { Gift, GiftType, NewGift, Page } from '@meanwhile/contract';
import { api, fromRoute } from '../../api/api';
import { serverEvent } from '../../api/serverEvents';
import type { AppThunk, Listen } from '../../app/storeTypes';
import { reloadAgent } from '../hub/hubApi';
import { postsApi } from '../posts/postsApi';
import { selectPost } from '../posts/state/posts';
import { celebrations } from './celebrations';

export const giftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listGiftTypes: build.query<Page<GiftType>, void>({ ...fromRoute('listGiftTypes') }),
    getGift: build.query<Gift, string>({
      ...fromRoute('getGift', (id: string) => ({ params: { id } })),
    }),
    sendGift: build.mutation<Gift, NewGift>({
      ...fromRoute('sendGift', (body: NewGift) => ({ body })),
    }),
  }),
});

function showNewGift(gift: Gift): AppThunk {
  return (dispatch, getState) => {
    dispatch(celebrations.actions.queued(gift));
    if (!selectPost(getState(), gift.targetId)) return;
    void dispatch(
      postsApi.endpoints.getPost.initiate(gift.targetId, { subscribe: false, forceRefetch: true }),
    );
  };
}

export function giftListeners(listen: Listen): void {
  listen({
    actionCreator: serverEvent('gift:received'),
    effect: ({ payload }, { dispatch }) => dispatch(showNewGift(payload)),
  });
  listen({
    matcher: giftsApi.endpoints.sendGift.matchFulfilled,
    effect({ payload: gift }, { dispatch }) {
      dispatch(showNewGift(gift));
      // The gift may be what starts the Agent Chat.
      if (gift.targetKind === 'agent') dispatch(reloadAgent(gift.targetId));
    },
  });
}
