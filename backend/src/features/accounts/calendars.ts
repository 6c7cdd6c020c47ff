import { LRUCache } from 'lru-cache';

// A formatter takes far longer to make than to use. Swedish writes dates as YYYY-MM-DD.
const calendars = new LRUCache<string, Intl.DateTimeFormat>({
  max: 200,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('sv', { timeZone }),
});

/** Formats an instant as its date in this zone. Throws a `RangeError` for an unknown zone. */
export function calendarOf(timeZone: string): Intl.DateTimeFormat {
  return calendars.memo(timeZone);
}
