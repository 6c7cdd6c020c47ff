import type { Conversation, Message } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import { withMessage, withoutMessage, withReadMark } from './conversationChanges';

const empty = {
  peer: { id: 'theo' },
  lastMessage: null,
  unreadCount: 0,
  readSeq: 0,
  peerReadSeq: 0,
} as Conversation;
const from = (senderId: string, seq: number, byAgent = false) =>
  ({ id: `m${seq}`, seq, senderId, byAgent }) as Message;
const read = (userId: string, seq: number, unreadCount: number) => ({
  conversationId: 'chat',
  userId,
  seq,
  unreadCount,
});

test('a repeated message counts once', () => {
  const conversation = [from('theo', 1), from('theo', 2), from('theo', 1)].reduce(
    withMessage,
    empty,
  );
  expect(conversation).toMatchObject({ unreadCount: 2, lastMessage: { seq: 2 } });
});

test('a Digital Self’s reply marks nothing as read, on either side', () => {
  const conversation = [from('theo', 1), from('maya', 2, true), from('theo', 3, true)].reduce(
    withMessage,
    empty,
  );
  expect(conversation).toMatchObject({ unreadCount: 2, readSeq: 0, peerReadSeq: 0 });
});

test('read marks only move forward, and the other person’s count is not mine', () => {
  const marks = [read('maya', 4, 1), read('maya', 2, 3), read('theo', 3, 9), read('theo', 1, 9)];
  expect(marks.reduce(withReadMark, empty)).toMatchObject({
    readSeq: 4,
    unreadCount: 1,
    peerReadSeq: 3,
  });
});

test('a deleted message leaves the preview', () => {
  const conversation = withMessage(empty, from('theo', 2));
  expect(withoutMessage(conversation, 'm1')).toBe(conversation);
  expect(withoutMessage(conversation, 'm2').lastMessage).toBeNull();
});
