import type { Texts } from '../en';

export const permissions: Texts['permissions'] = {
  openSettings: 'Abrir ajustes',
  settings: 'Ajustes',
  notNow: 'Ahora no',
  camera: {
    title: 'Permite usar la cámara',
    why: 'Meanwhile solo usa la cámara cuando tomas una foto, grabas un clip o estás en una videollamada. Puedes permitirlo en los ajustes de tu teléfono.',
    off: 'Sin acceso a la cámara.',
  },
  microphone: {
    title: 'Permite usar el micrófono',
    why: 'Meanwhile solo usa el micrófono mientras grabas o estás en una llamada. Puedes permitirlo en los ajustes de tu teléfono.',
    off: 'Sin acceso al micrófono.',
  },
  photos: {
    title: 'Permite usar tus fotos',
    why: 'Meanwhile solo usa las fotos y los videos que eliges. Puedes permitirlo en los ajustes de tu teléfono.',
    off: 'Sin acceso a las fotos.',
  },
  location: {
    title: 'Permite usar tu ubicación',
    why: 'Meanwhile solo consulta dónde estás cuando decides compartirlo. Puedes permitirlo en los ajustes de tu teléfono.',
    off: 'Sin acceso a la ubicación.',
  },
};
