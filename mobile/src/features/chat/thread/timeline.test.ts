import type { Message } from '@meanwhile/contract';
import { expect, test } from 'vitest';
import type { Unsent } from '../state/outbox';
import { buildTimeline } from './timeline';

const chat = { peerId: 'theo', peerReadSeq: 1 };
const stored = (seq: number, senderId: string, time = '11T09:00', byAgent = false) =>
  ({ seq, senderId, byAgent, clientId: `c${seq}`, createdAt: `2027-03-${time}:00` }) as Message;
const unsent = (clientId: string, refusal?: string) =>
  ({ message: { clientId }, writtenAt: '2027-03-11T09:00:00', refusal }) as Unsent;

test('a group ends with the writer, a pause or the day', () => {
  const timeline = buildTimeline(
    [
      stored(1, 'maya', '10T23:58'),
      stored(2, 'maya', '10T23:59'),
      stored(3, 'maya', '11T00:00'),
      stored(4, 'maya', '11T00:01', true),
      stored(5, 'theo', '11T00:01'),
      stored(6, 'theo', '11T00:30'),
    ],
    [],
    chat,
  );
  expect(timeline.map((one) => one.startsDay)).toEqual([true, false, true, false, false, false]);
  expect(timeline.map((one) => one.startsGroup)).toEqual([true, false, true, true, true, true]);
});

test('only my messages carry a mark, and unsent ones come last', () => {
  const messages = [stored(1, 'maya'), stored(2, 'theo'), stored(3, 'maya')];
  const timeline = buildTimeline(messages, [unsent('a', 'blocked'), unsent('b')], chat);
  expect(timeline.map((one) => one.delivery)).toEqual([
    'read',
    undefined,
    'sent',
    'refused',
    'pending',
  ]);
});

test('a message keeps its row when it is delivered, and is never drawn twice', () => {
  const keys = (messages: Message[]) =>
    buildTimeline(messages, [unsent('c1')], chat).map((one) => one.rowKey);
  expect(keys([stored(1, 'maya')])).toEqual(keys([]));
});
