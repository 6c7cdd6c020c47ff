import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { pickerOptions, spellOutDate, toCalendarDate } from './pickerDates';

const dates = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2030-12-31'), noInvalidDate: true })
  .map((instant) => instant.toISOString().slice(0, 10));

// A leap day, a day with no midnight in São Paulo, and a day that Samoa skipped.
const examples = [['2008-02-29'], ['2006-11-05'], ['2011-12-30']];

describe.each([
  ['Pacific/Pago_Pago', 660],
  ['America/Sao_Paulo', 180],
  ['Asia/Kathmandu', -345],
  ['Pacific/Apia', -780],
  ['Pacific/Kiritimati', -840],
])('on a phone in %s', (zone, offset) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2024-06-01').getTimezoneOffset()).toBe(offset);
  });
  afterEach(() => vi.unstubAllEnvs());

  it('shows and returns the day that it was given', () => {
    const keepsTheDay = fc.property(dates, (date) => {
      const { value, timeZoneName } = pickerOptions(date, { latest: '2030-12-31' });
      expect(value.toLocaleDateString('sv', { timeZone: timeZoneName })).toBe(date);
      expect(toCalendarDate(value, {})).toBe(date);
    });
    fc.assert(keepsTheDay, { seed: 29, examples });
  });

  it.each(['00:00', '23:59'])('reads the day from a picker that answers at %s', (time) => {
    expect(toCalendarDate(new Date(`2008-02-29T${time}Z`), {})).toBe('2008-02-29');
  });

  it('spells out 29 February', () => {
    expect(spellOutDate('2008-02-29', 'en-GB')).toBe('29 February 2008');
  });
});

it.each([
  ['2030-06-11', '2030-06-12'],
  ['2030-06-15', '2030-06-15'],
  ['2030-06-21', '2030-06-20'],
])('for %s, opens on and answers with the nearest day in its range', (date, nearest) => {
  const range = { earliest: '2030-06-12', latest: '2030-06-20' };
  expect(pickerOptions(date, range).value.toISOString()).toContain(nearest);
  expect(toCalendarDate(new Date(date), range)).toBe(nearest);
});
