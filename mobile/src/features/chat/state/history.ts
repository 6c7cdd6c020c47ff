import type { Message } from '@meanwhile/contract';

/** What this phone holds of one conversation's messages. */
export interface History {
  /** Oldest first. */
  messages: Message[];
  /** Remembered so that a late copy of a deleted message cannot bring it back. */
  deletedIds: string[];
  /** Nothing is missing up to this message, so catching up starts after it. */
  completeTo: Pick<Message, 'id' | 'seq'> | null;
  /** Null at the start of the conversation. Left out by news that says nothing of older messages. */
  olderCursor?: string | null;
  /** When its oldest links to media were made. Left out by news that only adds to it. */
  loadedAt?: number;
}

export const emptyHistory: History = {
  messages: [],
  deletedIds: [],
  completeTo: null,
  olderCursor: null,
};

/** Adds a page or an event. The order of these, and repeats, make no difference to the messages. */
export function mergeHistory(history: History, news: Partial<History>): History {
  const deleted = new Set([...history.deletedIds, ...(news.deletedIds ?? [])]);
  // The copy already held wins, so that its bubble is not drawn again.
  const byId = new Map([...(news.messages ?? []), ...history.messages].map((one) => [one.id, one]));
  const seen = [...byId.values()].sort((a, b) => a.seq - b.seq);

  let { completeTo } = history;
  if (news.completeTo && news.completeTo.seq > (completeTo?.seq ?? 0)) completeTo = news.completeTo;

  return {
    messages: seen.filter(({ id }) => !deleted.has(id)),
    deletedIds: [...deleted].sort(),
    completeTo,
    loadedAt: history.loadedAt,
    olderCursor: news.olderCursor === undefined ? history.olderCursor : news.olderCursor,
  };
}

/**
 * Only a fetch moves `completeTo`. A live message cannot, even the very next one, because a
 * deletion may have been missed just before it.
 */
export function fetched(messages: Message[], deletedIds: string[] = []): History {
  const last = messages.at(-1);
  return { messages, deletedIds, completeTo: last ? { id: last.id, seq: last.seq } : null };
}

/** Whether something may be missing between what is held and this live message. */
export function leavesGap(history: History, message: Message): boolean {
  if (!history.completeTo) return true;
  const newest = Math.max(history.messages.at(-1)?.seq ?? 0, history.completeTo.seq);
  return message.seq > newest + 1;
}

export const savedHistory = { messages: 100, characters: 80_000 };

/** The newest messages that fit. Only a reload can tell how to page on from a shortened history. */
export function trimHistory(history: History): History {
  const newest = history.messages.slice(-savedHistory.messages);
  let room = savedHistory.characters;
  const messages = newest
    .reverse()
    .filter((message) => (room -= JSON.stringify(message).length) >= 0)
    .reverse();
  if (messages.length === history.messages.length) return history;
  return { ...emptyHistory, messages, deletedIds: history.deletedIds };
}
