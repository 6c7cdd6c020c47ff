import { expect, test } from 'vitest';
import { firstUnreadId } from './firstUnread';

const peer = { id: 'theo' };
const messages = ['theo', 'maya', 'theo', 'theo'].map((senderId, index) => ({
  id: `m${index + 5}`,
  seq: index + 5,
  senderId,
}));
const history = { messages, olderCursor: 'more' };

test('the divider goes above the first unread message from the other person', () => {
  expect(firstUnreadId({ peer, readSeq: 5, unreadCount: 2 }, history)).toBe('m7');
});

test('what arrives while the chat is open gets no divider', () => {
  expect(firstUnreadId({ peer, readSeq: 6, unreadCount: 0 }, history)).toBeUndefined();
});

test('the divider waits for the page that it belongs on', () => {
  expect(firstUnreadId({ peer, readSeq: 1, unreadCount: 6 }, history)).toBeUndefined();
});
