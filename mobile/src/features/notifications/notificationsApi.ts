import type { NotificationGroup, Page } from '@meanwhile/contract';
import { api, byCursor, fromRoute, outcomeOf } from '../../api/api';
import type { AppThunk } from '../../app/storeTypes';
import type { PushGateway } from '../../device/push';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Page<NotificationGroup>, void, string | null>({
      infiniteQueryOptions: byCursor,
      providesTags: ['Notifications'],
      ...fromRoute('listNotifications', ({ pageParam }: { pageParam: string | null }) => ({
        query: { cursor: pageParam ?? undefined },
      })),
    }),
    countUnreadNotifications: build.query<{ count: number }, void>({
      ...fromRoute('countUnreadNotifications'),
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation<void, number>({
      ...fromRoute('markNotificationsRead', (upTo: number) => ({ body: { upTo } })),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;

/** A failure is not shown: the next connection tries again. */
export function registerForPush(gateway: PushGateway): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { http }) =>
    outcomeOf(
      gateway.register().then(async (token) => {
        if (token) await http.call('registerPushToken', { body: { token } });
      }),
    );
}
