import type { RouteAnswer } from '@meanwhile/contract';
import { api, fromRoute } from '../../../api/api';

export const unreadApi = api.enhanceEndpoints({ addTagTypes: ['Unread'] }).injectEndpoints({
  endpoints: (build) => ({
    countUnread: build.query<RouteAnswer<'countUnread'>, void>({
      ...fromRoute('countUnread'),
      providesTags: ['Unread'],
    }),
  }),
});

export const unreadOutdated = unreadApi.util.invalidateTags(['Unread']);
