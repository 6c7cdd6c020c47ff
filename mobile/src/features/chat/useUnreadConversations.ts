import { chatApi } from './state/chatApi';

/** For the Messages tab's badge, which is left out at zero. */
export function useUnreadConversations(): number | undefined {
  return chatApi.useCountUnreadQuery().data?.conversations || undefined;
}
