import type { Texts } from '../en';

const average = '{{average, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}}';

export const hub: Texts['hub'] = {
  views: { label: 'Qué mostrar', mine: 'Mi Yo', hub: 'Hub' },
  search: 'Buscar agentes',
  category: 'Categoría',
  categories: {
    all: 'Todos',
    experts: 'Expertos',
    creators: 'Creadores',
    characters: 'Personajes',
    friends: 'Amigos',
  },
  by: 'de {{name}}',
  free: 'Gratis',
  each: '{{price, number}} c/u',
  price_zero: 'Gratis',
  price_one: '{{count}} crédito por mensaje',
  price_other: '{{count, number}} créditos por mensaje',
  rating_zero: 'Aún sin votos',
  rating_one: `${average} · {{count}} voto`,
  rating_other: `${average} · {{count, number}} votos`,
  offline: 'Sin conexión. Los precios pueden haber cambiado.',
  empty: {
    search: {
      title: 'Ningún agente coincide',
      message: 'Prueba con otro nombre o tema.',
      action: 'Ver todos los agentes',
    },
    friends: {
      title: 'Aún no hay amigos aquí',
      message: 'Aquí verás el Yo Digital de cada persona que sigues.',
      action: 'Buscar personas',
    },
    category: {
      title: 'Aún no hay nadie aquí',
      message: 'No hay ningún Yo Digital en esta categoría.',
      action: 'Ver todos los agentes',
    },
    all: {
      title: 'El Hub está tranquilo',
      message: 'Cada Yo Digital aparece aquí cuando se abre al chat.',
      action: 'Buscar personas',
    },
  },
};
