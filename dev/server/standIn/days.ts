const week = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const dayName = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?';
const daySpan = new RegExp(
  `\\b(${dayName})(?:\\s*(?:-|–|to|through|thru|until)\\s*(${dayName}))?\\b`,
  'g',
);

export const dayWords = new RegExp(`\\b(?:${dayName}|weekends?|weekdays?|daily|every ?day)\\b`);

/** The days of the week that a simplified text names, spans included. Monday is 0. */
export function daysIn(text: string): number[] {
  const days = [...text.matchAll(daySpan)].flatMap(([, from = '', to = from]) => {
    const first = week.indexOf(from.slice(0, 3));
    const length = ((week.indexOf(to.slice(0, 3)) - first + 7) % 7) + 1;
    return Array.from({ length }, (_, step) => (first + step) % 7);
  });
  if (/\b(?:weekdays?|daily|every ?day)\b/.test(text)) days.push(0, 1, 2, 3, 4);
  if (/\b(?:weekends?|daily|every ?day)\b/.test(text)) days.push(5, 6);
  return days;
}

export function withDaysNamed(text: string, weekday: string): string {
  const today = weekday.slice(0, 3).toLowerCase();
  const tomorrow = week[week.indexOf(today) + 1] ?? 'mon';
  return text.replace(/\b(?:today|tonight)\b/g, today).replace(/\btomorrow\b/g, tomorrow);
}
