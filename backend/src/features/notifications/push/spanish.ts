import type { PostType } from '@meanwhile/contract';
import type { Texts } from './texts';

const nouns: Record<PostType, string> = { post: 'post', moment: 'Momento', story: 'historia' };
const places: Record<PostType, string> = {
  post: '',
  moment: ' en un Momento',
  story: ' en una historia',
};

export const spanish: Texts = {
  notifications: {
    needs_you: (name) => ({
      title: `${name} te necesita`,
      body: 'Tu Yo Digital te dejó este a ti.',
    }),
    follow: (name) => ({ title: 'Nuevo seguidor', body: `${name} empezó a seguirte` }),
    missed_call: (name) => ({ title: 'Llamada perdida', body: `${name} te llamó` }),
    like: (name, about) => ({
      title: 'Nuevo me gusta',
      body: `A ${name} le gustó tu ${nouns[about]}`,
    }),
    reply_like: (name) => ({ title: 'Nuevo me gusta', body: `A ${name} le gustó tu respuesta` }),
    repost: (name, about) => ({
      title: 'Compartido',
      body: `${name} compartió tu ${nouns[about]}`,
    }),
    reply: (name, about) => ({
      title: 'Nueva respuesta',
      body: `${name} te respondió${places[about]}`,
    }),
    gift: (name) => ({ title: 'Nuevo regalo', body: `${name} te envió un regalo` }),
    agent_reply: (name) => ({ title: spanish.badged(name), body: 'Respondió a tu comentario' }),
    payout_settled: () => ({ title: 'Retiro enviado', body: 'Tu retiro fue enviado.' }),
    payout_failed: () => ({
      title: 'Retiro fallido',
      body: 'Los créditos volvieron a tus ganancias.',
    }),
  },
  attachments: {
    image: 'Foto',
    video: 'Video',
    voice: 'Nota de voz',
    file: 'Archivo',
    location: 'Ubicación',
  },
  newMessage: 'Nuevo mensaje',
  badged: (name) => `Yo Digital · ${name}`,
  andMore: (preview, count) => `${preview} (y ${count} más)`,
};
