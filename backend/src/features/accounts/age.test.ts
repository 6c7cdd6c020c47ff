import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shifted } from '../../adapters/clock';
import { ageAt } from './age';

const zones = fc.constantFrom(
  ['Pacific/Pago_Pago', '-11:00'],
  ['America/Phoenix', '-07:00'],
  ['UTC', '+00:00'],
  ['Asia/Kathmandu', '+05:45'],
  ['Pacific/Kiritimati', '+14:00'],
);
const birthDates = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2030-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('age grows by one exactly at midnight of the birthday, where the person is', () => {
  const ages = fc.integer({ min: 1, max: 100 });
  const property = fc.property(birthDates, zones, ages, (birthDate, [timeZone, offset], age) => {
    const year = Number(birthDate.slice(0, 4)) + age;
    const midnight = new Date(`${year}${birthDate.slice(4)}T00:00${offset}`);
    expect(ageAt(midnight, { birthDate, timeZone })).toBe(age);
    expect(ageAt(shifted(midnight, -1), { birthDate, timeZone })).toBe(age - 1);
  });
  fc.assert(property, { seed: 20270108, numRuns: 300 });
});

test.each([
  ['2029-02-28', 12],
  ['2029-03-01', 13],
  ['2032-02-28', 15],
  ['2032-02-29', 16],
])('on %s, someone born on 29 February 2016 is %i', (today, age) => {
  expect(ageAt(new Date(today), { birthDate: '2016-02-29', timeZone: 'UTC' })).toBe(age);
});
