import { expect, test } from 'vitest';
import { formatAgo, formatDay, formatStamp } from './dates';
import { formatFileSize } from './fileSize';
import { i18n } from './i18n';
import { formatCount } from './numbers';

const english = i18n.getFixedT('en');
const spanish = i18n.getFixedT('es');

test.each([
  [999, '999', '999'],
  [1000, '1K', '1 mil'],
  [1299, '1.2K', '1,2 mil'],
  [999_999, '999K', '999 mil'],
  [5_600_000, '5.6M', '5,6 M'],
])('%i is shortened to %s and %s', (count, ...expected) => {
  expect([english, spanish].map((t) => formatCount(count, t))).toEqual(expected);
});

test('every Spanish plural form has Spanish words', () => {
  expect([0, 1, 25_000, 1_000_000].map((count) => spanish('wallet.credits', { count }))).toEqual([
    '0 créditos',
    '1 crédito',
    '25.000 créditos',
    '1.000.000 créditos',
  ]);
});

test('a Spanish verb agrees with how many people did it', () => {
  const liked = (count: number) => spanish('notifications.did.like', { count, context: 'story' });
  expect([1, 2].map(liked)).toEqual([
    'dio me gusta a tu historia',
    'dieron me gusta a tu historia',
  ]);
});

test('Spanish decimals take a comma', () => {
  expect(formatFileSize(1.5 * 1024 * 1024, spanish)).toBe('1,5 MB');
  expect(spanish('hub.rating', { count: 2, average: 4 })).toBe('4,0 · 2 votos');
});

test('dates follow a change of language', async ({ onTestFinished }) => {
  onTestFinished(() => void i18n.changeLanguage('en'));
  const now = '2027-01-14T09:40:00';
  await i18n.changeLanguage('es');

  expect(formatAgo('2027-01-14T09:28:00', now)).toBe('hace 12 min');
  expect(formatDay('2027-01-11T12:00:00', now)).toBe('Lunes');
  expect(formatStamp('2027-01-11T12:00:00', now)).toBe('Lun.');
  expect(formatDay('2026-12-31T12:00:00', now)).toBe('31 dic 2026');
});
