import type { Texts } from '../en';

export const failures: Texts['failures'] = {
  unreachable: 'No podemos conectar con Meanwhile. Revisa tu conexión.',
  fileNotKept: 'El archivo ya no está en este teléfono o no hay espacio para guardarlo.',
  unexpected: 'No funcionó. Inténtalo de nuevo.',
  crashTitle: 'Algo salió mal',
  crashMessage: 'Meanwhile no pudo mostrar esta pantalla. Tus mensajes están a salvo.',
  wishes: {
    readMark: 'No se pudo marcar un chat como leído. {{reason}}',
    storySeen: 'No se pudo marcar una historia como vista. {{reason}}',
    like: 'Tu me gusta no cambió. {{reason}}',
    save: 'Tus guardados no cambiaron. {{reason}}',
    repost: 'Lo que compartes no cambió. {{reason}}',
    follow: 'No cambió a quién sigues. {{reason}}',
  },
};
