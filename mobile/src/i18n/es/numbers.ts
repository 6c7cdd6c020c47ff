import type { Texts } from '../en';

export const numbers: Texts['numbers'] = {
  thousands: '{{amount, number}} mil',
  millions: '{{amount, number}} M',
};
