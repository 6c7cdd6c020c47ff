import type { Texts } from '../en';
import { moments } from './moments';

export const profile: Texts['profile'] = {
  title: 'Perfil',
  open: 'Abrir el perfil de {{name}}',
  options: 'Opciones del perfil',
  notFoundTitle: 'Perfil no encontrado',
  notFound: 'Este perfil no existe o no está disponible para ti.',
  blockedTitle: 'Perfil bloqueado',
  blocked: 'Bloqueaste a esta persona, así que no pueden verse.',
  goBack: 'Volver',
  followsYou: 'Te sigue',
  closeFriend: 'Mejores amigos',
  message: 'Mensaje',
  saved: 'Guardados',
  copyLink: 'Copiar enlace',
  linkCopied: 'Enlace copiado',
  counts: {
    posts_one: 'Post',
    posts_other: 'Posts',
    followers_one: 'Seguidor',
    followers_other: 'Seguidores',
    following_one: 'Siguiendo',
    following_other: 'Siguiendo',
  },
  tabs: {
    label: 'Qué mostrar',
    moments: {
      title: 'Momentos',
      emptyTitle: moments.empty.title,
      emptyOwn: moments.empty.own,
      empty: 'Cuando {{name}} comparta un Momento, lo verás aquí.',
      create: moments.empty.action,
    },
    posts: {
      title: 'Posts',
      emptyTitle: 'Aún no hay posts',
      empty: 'Cuando {{name}} comparta algo, lo verás aquí.',
      emptyOwn: 'Comparte una idea, una foto o un video.',
      create: 'Escribir un post',
    },
    highlights: {
      title: 'Destacadas',
      open: 'Destacada del {{date}}. {{text}}',
      emptyTitle: 'Aún no hay destacadas',
      empty: 'Aquí verás las historias que destaque {{name}}.',
      emptyOwn: 'Destaca una historia y seguirá aquí pasadas sus 24 horas.',
      create: 'Añadir una historia',
    },
  },
  lists: {
    followers: {
      title: 'Seguidores',
      emptyTitle: 'Aún no hay seguidores',
      empty: 'Aquí verás a quienes siguen este perfil.',
    },
    following: {
      title: 'Siguiendo',
      emptyTitle: 'Aún no sigue a nadie',
      empty: 'Aquí verás a quiénes sigue este perfil.',
    },
  },
  self: {
    talk: 'Habla con mi Yo Digital',
    talkHint: 'Responde mientras no estoy',
    studio: 'Ajústalo en el Estudio',
  },
  edit: {
    title: 'Editar perfil',
    bio: 'Biografía',
    bioPlaceholder: '¿Qué deberían saber de ti?',
    bioHint: 'Cualquiera puede leerla.',
    removePhoto: 'Quitar foto',
    saved: 'Perfil guardado',
  },
};
