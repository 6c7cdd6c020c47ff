import type { Texts } from '../en';

export const media: Texts['media'] = {
  image: 'Foto',
  video: 'Video',
  play: 'Reproducir',
  pause: 'Pausar',
  position: 'Posición en el video',
  elapsed: '{{position}} / {{duration}}',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  failed: {
    image: 'Revisa tu conexión para ver la foto.',
    video: 'No se pudo reproducir este video.',
  },
  kilobytes: '{{amount, number}} KB',
  megabytes: '{{amount, number}} MB',
};
