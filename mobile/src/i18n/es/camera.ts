import type { Texts } from '../en';

export const camera: Texts['camera'] = {
  mode: 'Modo de cámara',
  photo: 'Foto',
  video: 'Video',
  takePhoto: 'Tomar foto',
  record: 'Empezar a grabar',
  stop: 'Dejar de grabar',
  recorded: 'Duración del clip',
  length: 'De {{min}} a {{max}} segundos',
  flip: 'Cambiar de cámara',
  library: 'Elegir de la galería',
  deniedTitle: 'Sin acceso a la cámara',
  deniedMessage: 'Permítelo en los ajustes de tu teléfono o elige algo de tu galería.',
  noCameraTitle: 'No hay cámara disponible',
  noCameraMessage: 'Puede que otra app la esté usando. Aún puedes elegir de tu galería.',
  tooLarge: 'Eso pesa más de {{size}}. Elige algo más pequeño.',
  failed: 'La cámara no lo captó. Inténtalo de nuevo.',
  interrupted: 'La grabación paró demasiado pronto. Un clip dura al menos {{min}} s.',
};
