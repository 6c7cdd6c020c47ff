import type { Texts } from '../en';

export const device: Texts['device'] = {
  chooseDate: 'Elige una fecha',
};
