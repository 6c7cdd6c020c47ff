import type { Texts } from '../en';

export const tabs: Texts['tabs'] = {
  flow: 'Flow',
  moments: 'Momentos',
  self: 'Yo',
  messages: 'Mensajes',
};
