import type { NewReport } from '@meanwhile/contract';
import { api, fromRoute } from '../../api/api';
import { serverEvent } from '../../api/serverEvents';
import type { AppThunk, Listen } from '../../app/storeTypes';
import { chatApi, selectConversationIdsWith } from '../chat/state/chatApi';
import { unreadOutdated } from '../chat/state/unreadApi';
import { unlistAgentOf } from '../hub/hubApi';
import { peopleApi, reloadProfile } from '../people/peopleApi';
import { posts } from '../posts/state/posts';
import { targetOf, type Subject } from './subject';

interface Report extends Pick<NewReport, 'category' | 'reason'> {
  subject: Subject;
}

/** Lists that quote what other people wrote. */
const previews = ['Notifications', 'Activity'] as const;

export const reportsApi = api.enhanceEndpoints({ addTagTypes: previews }).injectEndpoints({
  endpoints: (build) => ({
    report: build.mutation(
      fromRoute('report', ({ subject, ...why }: Report) => ({
        body: { ...targetOf(subject), ...why },
      })),
    ),
  }),
});

const { invalidateTags } = reportsApi.util;

function relistConversations(): AppThunk<unknown> {
  return chatApi.endpoints.listConversationIds.initiate('', {
    subscribe: false,
    forceRefetch: true,
  });
}

/** Takes what was reported, and whoever is blocked or gone, out of what the phone holds. */
export function reportListeners(listen: Listen): void {
  listen({
    matcher: reportsApi.endpoints.report.matchFulfilled,
    async effect({ meta }, { dispatch, extra }) {
      const { subject } = meta.arg.originalArgs;
      if (subject.kind === 'message') {
        const { conversationId, id: messageId } = subject;
        dispatch(serverEvent('message:deleted')({ conversationId, messageId }));
      } else if (targetOf(subject).targetKind === 'post') {
        dispatch(posts.actions.removed(subject.id));
      } else {
        if (subject.kind === 'user') dispatch(posts.actions.authorRemoved(subject.id));
        dispatch(invalidateTags(['People']));
        dispatch(relistConversations());
        dispatch(unreadOutdated);
      }
      dispatch(invalidateTags([...previews]));
      await extra.flush();
    },
  });

  listen({
    matcher: peopleApi.endpoints.setBlocked.matchFulfilled,
    async effect({ meta }, { dispatch, extra }) {
      const { id, isBlocked } = meta.arg.originalArgs;
      if (isBlocked) dispatch(posts.actions.authorRemoved(id));
      dispatch(relistConversations());
      dispatch(unreadOutdated);
      dispatch(invalidateTags([...previews]));
      await extra.flush();
    },
  });

  // Feeds are not fetched again, which would reorder them under the person's thumb.
  listen({
    actionCreator: serverEvent('person:gone'),
    async effect({ payload: { userId } }, { dispatch, extra, getState }) {
      dispatch(posts.actions.authorRemoved(userId));
      dispatch(unlistAgentOf(userId));
      if (selectConversationIdsWith(getState(), userId).length) dispatch(relistConversations());
      dispatch(unreadOutdated);
      const { data: profile } = peopleApi.endpoints.getProfile.select(userId)(getState());
      if (profile) dispatch(reloadProfile(userId));
      await extra.flush();
    },
  });
}
