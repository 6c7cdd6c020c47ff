import { serverEvent } from '../../api/serverEvents';
import type { Listen } from '../../app/storeTypes';
import { conversationChanged } from '../chat/state/cache';
import { posts } from '../posts/state/posts';
import { forgetReply, showTakeover } from './activity/changeEntries';
import { activityApi } from './activityApi';
import { agentConfirmed } from './agentApi';
import { commentThreadsApi } from './commentThreadsApi';

export function selfListeners(listen: Listen): void {
  listen({
    actionCreator: serverEvent('agent:changed'),
    effect: ({ payload }, { dispatch }) => void dispatch(agentConfirmed(payload)),
  });

  listen({
    actionCreator: serverEvent('activity:changed'),
    effect: (_, { dispatch }) => void dispatch(activityApi.util.invalidateTags(['Activity'])),
  });

  listen({
    actionCreator: serverEvent('thread:changed'),
    effect({ payload }, { dispatch }) {
      dispatch(showTakeover(payload.threadId, payload.takenOver));
      dispatch(commentThreadsApi.util.invalidateTags(['CommentThreads']));
    },
  });

  listen({
    actionCreator: conversationChanged,
    effect({ payload: { id, takenOver } }, { dispatch }) {
      if (takenOver !== undefined) dispatch(showTakeover(id, takenOver));
    },
  });

  listen({
    actionCreator: serverEvent('message:deleted'),
    effect: ({ payload }, { dispatch }) => dispatch(forgetReply(payload.messageId)),
  });

  listen({
    actionCreator: posts.actions.removed,
    effect: ({ payload }, { dispatch }) => dispatch(forgetReply(payload)),
  });

  listen({
    matcher: activityApi.endpoints.deleteGreeting.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(forgetReply(meta.arg.originalArgs)),
  });
}
