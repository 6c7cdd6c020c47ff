import type { Texts } from '../en';

export const rehearsal: Texts['rehearsal'] = {
  title: 'Pruébalo',
  subtitle: 'Un ensayo: no se envía nada',
  tryFirst: 'Probarlo antes',
  private: 'Solo tú ves esto',
  writeAs: 'Escribir como',
  roles: {
    public: {
      name: 'Cualquiera',
      asker: 'Un desconocido',
      title: 'Pregunta como un desconocido',
      hears: 'Responde solo con lo que todos pueden saber y muestra las notas que usó.',
    },
    followers: {
      name: 'Seguidor',
      asker: 'Un seguidor',
      title: 'Pregunta como un seguidor',
      hears: 'También usa tus notas para seguidores. Cualquiera puede seguirte.',
    },
    close_friends: {
      name: 'Mejor amigo',
      asker: 'Un mejor amigo',
      title: 'Pregunta como un mejor amigo',
      hears: 'Usa todo lo que sabe, incluidas tus notas para mejores amigos.',
    },
  },
  notAnswered: 'En un chat real esta persona no recibe respuesta: solo responde a {{audience}}.',
  writing: 'Tu Yo Digital está escribiendo',
  needsYou: 'Esto te lo dejaría a ti',
  silent: 'Esto lo dejaría sin responder.',
  askAgain: 'Repetir pregunta',
  offline: 'Sin conexión. Podrás ensayar cuando vuelva.',
};
