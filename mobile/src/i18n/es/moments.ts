import type { Texts } from '../en';

export const moments: Texts['moments'] = {
  one: 'Momento',
  by: 'Momento de {{name}}',
  play: 'Ver el Momento de {{name}}',
  playCaptioned: 'Ver el Momento de {{name}}: {{text}}',
  next: 'Momento siguiente',
  previous: 'Momento anterior',
  mute: 'Quitar el sonido',
  unmute: 'Activar el sonido',
  create: 'Nuevo Momento',
  offline: 'Sin conexión.',
  cutOff: 'Se reproducirá cuando vuelva la conexión.',
  empty: {
    title: 'Aún no hay Momentos',
    own: 'Graba unos segundos de tu día y añade música, texto y stickers.',
    action: 'Crear un Momento',
  },
};
