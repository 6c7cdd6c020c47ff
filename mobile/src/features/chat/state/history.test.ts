import type { Message } from '@meanwhile/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyHistory, fetched, leavesGap, mergeHistory } from './history';

const message = (seq: number) => ({ id: `m${seq}`, seq, body: `Message ${seq}` }) as Message;

test('any order or repeat of events and pages gives the same thread', () => {
  const seq = fc.integer({ min: 1, max: 12 });
  const news = fc.oneof(
    seq.map((n) => ({ messages: [message(n)], deletedIds: [] })),
    seq.map((n) => ({ messages: [], deletedIds: [`m${n}`] })),
    seq.map((n) => fetched([n, n + 1, n + 2].map(message))),
  );
  const twoOrders = fc
    .array(news)
    .chain((all) =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray([...all, ...all], { minLength: all.length * 2 }),
      ),
    );

  fc.assert(
    fc.property(twoOrders, ([inOrder, shuffled]) => {
      const history = inOrder.reduce(mergeHistory, emptyHistory);
      expect(shuffled.reduce(mergeHistory, emptyHistory)).toEqual(history);

      const deleted = inOrder.flatMap((one) => one.deletedIds);
      const kept = inOrder
        .flatMap((one) => one.messages ?? [])
        .filter(({ id }) => !deleted.includes(id));
      const expected = [...new Set(kept.map((one) => one.seq))].sort((a, b) => a - b);
      expect(history.messages.map((one) => one.seq)).toEqual(expected);
    }),
    { seed: 120 },
  );
});

test('catching up starts after the last fetched message, whatever arrived live since', () => {
  const history = [fetched([message(1)]), { messages: [message(2)] }].reduce(
    mergeHistory,
    emptyHistory,
  );
  expect(history.completeTo).toEqual({ id: 'm1', seq: 1 });
});

test('only a skipped number is a gap', () => {
  const history = mergeHistory(emptyHistory, fetched([message(7), message(8)]));
  expect([8, 9, 10].map((seq) => leavesGap(history, message(seq)))).toEqual([false, false, true]);
});

test('an event keeps the way to older messages, and the oldest page ends it', () => {
  const history = mergeHistory(
    { ...emptyHistory, olderCursor: 'older' },
    { messages: [message(60)] },
  );
  expect(history.olderCursor).toBe('older');
  expect(mergeHistory(history, { olderCursor: null }).olderCursor).toBeNull();
});
