import type { Page, Post } from '@meanwhile/contract';
import { isAnyOf } from '@reduxjs/toolkit';
import { serverEvent } from '../../../api/serverEvents';
import { wishes } from '../../../api/wishes/wishes';
import type { AppThunk, Listen } from '../../../app/storeTypes';
import { selectMe } from '../../session/sessionSlice';
import { postsApi } from '../postsApi';
import { posts, selectPost } from './posts';
import type { Entry } from './readPosts';

type List = { pages: Page<Entry>[] };

const { invalidateTags, updateQueryData } = postsApi.util;

/** What posts show of the signed-in person, or what decides which of them they see. */
const shownFields = ['isAdultConfirmed', 'displayName', 'handle'] as const;

const find = ({ pages }: List, id: string): Entry | undefined =>
  pages.flatMap((page) => page.items).find((entry) => entry.id === id);

function listPost({ id, authorId, type }: Post): AppThunk {
  const putFirst = (list: List): void => {
    if (!find(list, id)) list.pages[0]?.items.unshift({ id });
  };
  return (dispatch) => {
    if (type === 'moment') {
      dispatch(updateQueryData('listMoments', undefined, putFirst));
      dispatch(updateQueryData('listUserPosts', { userId: authorId, tab: 'moments' }, putFirst));
    }
    if (type !== 'post') return;
    dispatch(updateQueryData('getFeed', 'following', putFirst));
    dispatch(updateQueryData('getFeed', 'forYou', putFirst));
    dispatch(updateQueryData('listUserPosts', { userId: authorId, tab: 'posts' }, putFirst));
  };
}

function listReply(id: string, parentId: string): AppThunk {
  const putLast = (list: List): void => {
    if (!find(list, id)) list.pages.at(-1)?.items.push({ id, answerIds: [] });
  };
  const putUnderParent = (list: List): void => {
    const answerIds = find(list, parentId)?.answerIds;
    if (!answerIds?.includes(id)) answerIds?.push(id);
  };
  return (dispatch, getState) => {
    dispatch(updateQueryData('listReplies', parentId, putLast));
    const aboveId = selectPost(getState(), parentId)?.replyToId;
    if (aboveId) dispatch(updateQueryData('listReplies', aboveId, putUnderParent));
  };
}

export function postListeners(listen: Listen): void {
  listen({
    actionCreator: posts.actions.written,
    effect: ({ payload: { post } }, { dispatch }) =>
      dispatch(post.replyToId ? listReply(post.id, post.replyToId) : listPost(post)),
  });

  listen({
    matcher: isAnyOf(serverEvent('notifications:changed'), serverEvent('activity:changed')),
    effect: (_, { dispatch }) => void dispatch(invalidateTags(['Replies'])),
  });

  listen({
    actionCreator: wishes.actions.granted,
    effect({ payload: { kind } }, { dispatch }) {
      if (kind === 'follow') dispatch(invalidateTags([{ type: 'Feed', id: 'following' }]));
    },
  });

  listen({
    predicate(_action, state, earlierState) {
      const [me, before] = [selectMe(state), selectMe(earlierState)];
      return Boolean(me && before && shownFields.some((field) => me[field] !== before[field]));
    },
    effect: (_, { dispatch }) => void dispatch(invalidateTags(['Posts'])),
  });
}
