import { isAnyOf } from '@reduxjs/toolkit';
import { connected } from '../../../api/connectionSlice';
import { serverEvent } from '../../../api/serverEvents';
import type { Listen } from '../../../app/storeTypes';
import { peopleApi } from '../../people/peopleApi';
import {
  addToHistory,
  addToList,
  changeConversation,
  conversationChanged,
  patchCache,
  refetch,
} from './cache';
import { chatApi, selectConversation, selectConversationIdsWith, selectHistory } from './chatApi';
import { withMessage, withoutMessage, withReadMark } from './conversationChanges';
import { leavesGap } from './history';
import { unreadOutdated } from './unreadApi';

const RECOUNT_AFTER_MS = 150;

export function cacheListeners(listen: Listen): void {
  listen({
    actionCreator: serverEvent('message:new'),
    async effect({ payload: message }, listener) {
      const { dispatch, getState } = listener;
      const id = message.conversationId;
      const history = selectHistory(getState(), id);
      const conversation = selectConversation(getState(), id);
      if (history && leavesGap(history, message)) void dispatch(refetch('getHistory', id));
      if (!conversation || message.seq > (conversation.lastMessage?.seq ?? 0) + 1) {
        void dispatch(refetch('getConversation', id));
      }
      await patchCache(
        listener,
        addToHistory(id, { messages: [message] }),
        changeConversation(id, (held) => withMessage(held, message)),
        addToList(id),
      );
    },
  });

  listen({
    actionCreator: serverEvent('message:deleted'),
    async effect({ payload: { conversationId: id, messageId } }, listener) {
      await patchCache(
        listener,
        addToHistory(id, { deletedIds: [messageId] }),
        changeConversation(id, (held) => withoutMessage(held, messageId)),
      );
      // Only the server knows the new preview and unread count.
      await listener.dispatch(refetch('getConversation', id));
    },
  });

  listen({
    actionCreator: serverEvent('message:read'),
    effect: ({ payload: mark }, listener) =>
      patchCache(
        listener,
        changeConversation(mark.conversationId, (held) => withReadMark(held, mark)),
      ),
  });

  listen({
    actionCreator: serverEvent('thread:changed'),
    effect({ payload: { threadId, ...state } }, { dispatch }) {
      dispatch(conversationChanged({ id: threadId, ...state }));
    },
  });

  listen({
    matcher: peopleApi.endpoints.setBlocked.matchFulfilled,
    effect({ meta }, { dispatch, getState }) {
      const { id: personId, isBlocked } = meta.arg.originalArgs;
      for (const id of selectConversationIdsWith(getState(), personId))
        dispatch(conversationChanged({ id, blockedByYou: isBlocked }));
    },
  });

  listen({
    actionCreator: conversationChanged,
    effect: ({ payload: changes }, listener) =>
      patchCache(
        listener,
        changeConversation(changes.id, (held) => ({ ...held, ...changes })),
      ),
  });

  listen({
    matcher: isAnyOf(
      serverEvent('message:new'),
      serverEvent('message:read'),
      serverEvent('message:deleted'),
    ),
    async effect(_, { delay, dispatch, subscribe, unsubscribe }) {
      unsubscribe();
      await delay(RECOUNT_AFTER_MS);
      subscribe();
      dispatch(unreadOutdated);
    },
  });

  // Chats that are off screen catch up too, so that what was deleted meanwhile leaves this phone.
  listen({
    actionCreator: connected,
    async effect(_, { cancelActiveListeners, dispatch, getState, pause }) {
      cancelActiveListeners();
      for (const id of chatApi.util.selectCachedArgsForQuery(getState(), 'getHistory')) {
        if (selectHistory(getState(), id)) await pause(dispatch(refetch('getHistory', id)));
      }
    },
  });
}
