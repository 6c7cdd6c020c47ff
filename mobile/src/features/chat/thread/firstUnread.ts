import type { Conversation } from '@meanwhile/contract';
import type { History } from '../state/history';

/** The message that the unread divider goes above, given the conversation as it was when opened. */
export function firstUnreadId(
  { peer, readSeq, unreadCount }: Conversation,
  { messages, olderCursor }: Pick<History, 'messages' | 'olderCursor'>,
): string | undefined {
  const mayBeOnOlderPage = olderCursor && (messages[0]?.seq ?? 0) > readSeq + 1;
  if (!unreadCount || mayBeOnOlderPage) return undefined;
  return messages.find(({ seq, senderId }) => seq > readSeq && senderId === peer.id)?.id;
}
