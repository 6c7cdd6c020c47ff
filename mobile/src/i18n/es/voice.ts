import type { Texts } from '../en';

export const voice: Texts['voice'] = {
  record: 'Grabar una nota de voz',
  recordHint: 'Toca para empezar o mantén mientras hablas',
  send: 'Enviar nota de voz',
  dictation: { record: 'Dictar un mensaje', send: 'Terminar de dictar' },
  discard: 'Eliminar grabación',
  timer: 'Tiempo de grabación',
  slideToCancel: 'Desliza y cancela',
  stopped: 'La grabación se detuvo. Envíala o elimínala.',
  full: 'Llegaste al límite de {{minutes}} minutos. Envíala o elimínala.',
  tooShort: 'Fue muy corta. Mantén el micrófono mientras hablas o tócalo.',
  notRecorded: 'El micrófono no grabó. Puede que otra app lo esté usando.',
  leave: {
    title: '¿Descartar la grabación?',
    message: 'No se ha enviado y se eliminará si sales.',
    keep: 'Conservarla',
  },
  play: 'Reproducir nota de voz',
  pause: 'Pausar nota de voz',
  position: 'Posición en la nota de voz',
  positionValue: '{{position}} de {{length}}',
  notPlayed: 'Esa nota de voz no se reprodujo. Revisa tu conexión e inténtalo de nuevo.',
};
