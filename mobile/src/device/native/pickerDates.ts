import type { DatePickerProps } from '../views';

/**
 * The system's pickers deal in instants. Showing them in UTC keeps a date the same on every phone,
 * even in a zone whose clocks skipped that day.
 */
const pickerTimeZone = 'UTC';

type Range = Pick<DatePickerProps, 'earliest' | 'latest'>;

function boundsOf({ earliest = '1900-01-01', latest = '2099-12-31' }: Range): Required<Range> {
  return { earliest, latest };
}

function toPickerInstant(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

/** The nearest date in the range. iOS turns its wheels to that one, and reports no change. */
export function within(range: Range, date: string): string {
  const { earliest, latest } = boundsOf(range);
  if (date < earliest) return earliest;
  return date > latest ? latest : date;
}

/** Android reads the bounds in the phone's own zone, so it may offer a day beyond them. */
export function toCalendarDate(instant: Date, range: Range): string {
  return within(range, instant.toISOString().slice(0, 'YYYY-MM-DD'.length));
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

export function pickerOptions(date: string, range: Range): PickerOptions {
  const { earliest, latest } = boundsOf(range);
  return {
    value: toPickerInstant(within(range, date)),
    minimumDate: toPickerInstant(earliest),
    maximumDate: toPickerInstant(latest),
    timeZoneName: pickerTimeZone,
  };
}
