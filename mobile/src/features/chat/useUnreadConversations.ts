import { unreadApi } from './state/unreadApi';

/** For the Messages tab's badge, which is left out at zero. */
export function useUnreadConversations(): number | undefined {
  return unreadApi.useCountUnreadQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.conversations || undefined }),
  }).count;
}
