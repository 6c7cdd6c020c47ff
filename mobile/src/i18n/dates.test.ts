import { expect, test } from 'vitest';
import { formatAgo, formatDay, formatDuration, formatStamp } from './dates';

const now = '2027-03-11T09:40:00';

test.each([
  ['2027-03-11T09:41:00', 'Today', '9:41', 'Just now'],
  ['2027-03-11T09:28:00', 'Today', '9:28', '12 min ago'],
  ['2027-03-10T23:59:00', 'Yesterday', 'Yesterday', '9 h ago'],
  ['2027-03-08T12:00:00', 'Monday', 'Mon', 'Monday'],
  ['2027-03-04T12:00:00', '4 Mar', '4 Mar', '4 Mar'],
  ['2026-12-31T12:00:00', '31 Dec 2026', '31 Dec 2026', '31 Dec 2026'],
])('%s reads as %s, %s and %s', (moment, ...expected) => {
  expect([formatDay, formatStamp, formatAgo].map((format) => format(moment, now))).toEqual(
    expected,
  );
});

test('a duration rounds up and stops at zero', () => {
  expect([120_000, 83_001, 1, -5000].map(formatDuration)).toEqual(['2:00', '1:24', '0:01', '0:00']);
});
