import { ageOn, limits, Refusal } from '@meanwhile/contract';
import { calendarOf } from './calendars';

interface Born {
  birthDate: string;
  timeZone: string;
}

const oldestAge = 120;

/** A birthday starts at midnight where the person is. */
export function ageAt(now: Date, { birthDate, timeZone }: Born): number {
  return ageOn(calendarOf(timeZone).format(now), birthDate);
}

export function requireAgeToJoin(now: Date, person: Born): void {
  const age = ageAt(now, person);
  if (age < 0 || age > oldestAge) throw new Refusal('birth_date_invalid', { field: 'birthDate' });
  if (age < limits.minimumAge) throw new Refusal('under_age', { field: 'birthDate' });
}

export function isAdult(now: Date, person: Born): boolean {
  return ageAt(now, person) >= limits.adultAge;
}
