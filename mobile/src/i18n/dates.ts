import dayjs from 'dayjs';
import 'dayjs/locale/es';
import { i18n } from './i18n';

/** An ISO instant, or milliseconds since the epoch. */
type Moment = string | number;

export const MINUTE_MS = 60_000;

const daysBetween = (moment: Moment, now: Moment): number =>
  dayjs(now).startOf('day').diff(dayjs(moment).startOf('day'), 'day');

const format = (moment: Moment, pattern: string): string =>
  dayjs(moment).locale(i18n.language).format(pattern);

/** Spanish writes weekdays in lower case, but these stand as labels beside "Hoy" and "Ayer". */
const weekday = (moment: Moment, pattern: 'ddd' | 'dddd'): string =>
  format(moment, pattern).replace(/^./, (initial) => initial.toUpperCase());

/** The same for every moment of one local day. */
export function dayOf(moment: Moment): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** "9:40" */
export function formatTime(moment: Moment): string {
  return format(moment, i18n.t('dates.formats.time'));
}

/** "3 Mar", with the year once it is another one. */
export function formatDate(moment: Moment, now: Moment): string {
  const isThisYear = dayjs(moment).isSame(now, 'year');
  return format(moment, i18n.t(isThisYear ? 'dates.formats.date' : 'dates.formats.fullDate'));
}

/** "Today", "Yesterday", "Monday", "3 Mar" */
export function formatDay(moment: Moment, now: Moment): string {
  const days = daysBetween(moment, now);
  if (days <= 0) return i18n.t('dates.today');
  if (days === 1) return i18n.t('dates.yesterday');
  return days < 7 ? weekday(moment, 'dddd') : formatDate(moment, now);
}

/** For the corner of a row: "9:40", "Yesterday", "Mon", "3 Mar" */
export function formatStamp(moment: Moment, now: Moment): string {
  const days = daysBetween(moment, now);
  if (days <= 0) return formatTime(moment);
  return days > 1 && days < 7 ? weekday(moment, 'ddd') : formatDay(moment, now);
}

/** "Just now", "12 min ago", "3 h ago", then the day. */
export function formatAgo(moment: Moment, now: Moment): string {
  const minutes = dayjs(now).diff(moment, 'minute');
  const hours = dayjs(now).diff(moment, 'hour');
  if (minutes < 1) return i18n.t('dates.justNow');
  if (hours < 1) return i18n.t('dates.minutesAgo', { minutes });
  return hours < 24 ? i18n.t('dates.hoursAgo', { hours }) : formatDay(moment, now);
}

/** "1:24". A part of a second counts as one, so a countdown never rests on 0:00. */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
