import type { DatePickerProps } from '../views';

/**
 * The system's pickers deal in instants. Showing them in UTC keeps a date the same on every phone,
 * even in a zone whose clocks skipped that day.
 */
const pickerTimeZone = 'UTC';

function toPickerInstant(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function toCalendarDate(instant: Date): string {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function spellOutDate(date: string, language: string): string {
  return toPickerInstant(date).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: pickerTimeZone,
  });
}

interface PickerOptions {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  timeZoneName: string;
}

export function pickerOptions(
  date: string,
  { earliest = '1900-01-01', latest = '2099-12-31' }: Pick<DatePickerProps, 'earliest' | 'latest'>,
): PickerOptions {
  return {
    value: toPickerInstant(date),
    minimumDate: toPickerInstant(earliest),
    maximumDate: toPickerInstant(latest),
    timeZoneName: pickerTimeZone,
  };
}
