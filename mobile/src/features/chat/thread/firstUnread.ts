import type { Conversation } from '@meanwhile/contract';
import { isUnread } from '../state/conversationChanges';
import type { History } from '../state/history';

/** The message that the unread divider goes above, given the conversation as it was when opened. */
export function firstUnreadId(
  conversation: Conversation,
  { messages, olderCursor }: Pick<History, 'messages' | 'olderCursor'>,
): string | undefined {
  const { readSeq, unreadCount } = conversation;
  const mayBeOnOlderPage = olderCursor && (messages[0]?.seq ?? 0) > readSeq + 1;
  if (!unreadCount || mayBeOnOlderPage) return undefined;
  return messages.find((message) => isUnread(conversation, message))?.id;
}
