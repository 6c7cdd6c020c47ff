import type { Texts } from '../en';

export const dates: Texts['dates'] = {
  today: 'Hoy',
  yesterday: 'Ayer',
  justNow: 'Ahora',
  minutesAgo: 'hace {{minutes}} min',
  hoursAgo: 'hace {{hours}} h',
  formats: { time: 'H:mm', date: 'D MMM', fullDate: 'D MMM YYYY' },
};
