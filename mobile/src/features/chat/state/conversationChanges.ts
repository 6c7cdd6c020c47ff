import { isNews, type Conversation, type Message, type ServerEvents } from '@meanwhile/contract';

export function isUnread({ peer, readSeq }: Conversation, message: Message): boolean {
  return message.senderId === peer.id && message.seq > readSeq && isNews(message);
}

// Each of these may be applied twice, or to a copy that already includes it.

export function withMessage(conversation: Conversation, message: Message): Conversation {
  if (message.seq <= (conversation.lastMessage?.seq ?? 0)) return conversation;
  return {
    ...conversation,
    lastMessage: message,
    lastMessageAt: message.createdAt,
    unreadCount: conversation.unreadCount + Number(isUnread(conversation, message)),
  };
}

export function withReadMark(
  conversation: Conversation,
  { userId, seq, unreadCount }: ServerEvents['message:read'],
): Conversation {
  if (userId === conversation.peer.id) {
    return seq > conversation.peerReadSeq ? { ...conversation, peerReadSeq: seq } : conversation;
  }
  return seq > conversation.readSeq ? { ...conversation, readSeq: seq, unreadCount } : conversation;
}

export function withoutMessage(conversation: Conversation, messageId: string): Conversation {
  return conversation.lastMessage?.id === messageId
    ? { ...conversation, lastMessage: null }
    : conversation;
}

export function latestFirst(a: Conversation, b: Conversation): number {
  return (b.lastMessageAt ?? '').localeCompare(a.lastMessageAt ?? '');
}
