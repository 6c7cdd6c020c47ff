import type { Texts } from '../en';

export const wallet: Texts['wallet'] = {
  title: 'Créditos',
  amount: '{{amount, number}}',
  credits_one: '{{count, number}} crédito',
  credits_other: '{{count, number}} créditos',
  balance: 'Tu saldo',
  balanceOf_one: 'Tu saldo: {{count, number}} crédito',
  balanceOf_other: 'Tu saldo: {{count, number}} créditos',
  about: 'Úsalos en regalos y en chats con agentes de pago. Nunca vencen.',
  packs: 'Añadir créditos',
  buy: 'Comprar {{credits}} por {{price}}',
  offline: 'Sin conexión. Podrás comprar créditos cuando vuelva.',
  notAvailable: 'En este teléfono no se pueden comprar créditos. Aún puedes usar los que tengas.',
  noPrices: 'Los precios de la tienda no se cargaron.',
  check: 'Revisar',
  checking: 'Revisando',
  recovered: 'Ya llegaron los créditos de tu compra anterior.',
  outcomes: {
    credited: 'Añadimos {{amount, number}} créditos a tu saldo.',
    cancelled: 'Cancelaste la compra. No se cobró nada.',
    pending: 'Tu pago está pendiente. Recibirás los créditos cuando la tienda lo apruebe.',
    refused: 'La tienda rechazó el pago, así que no se cobró nada. Revisa tu método de pago.',
    unconfirmed:
      'Ya pagaste, pero aún no pudimos añadir los créditos. No hace falta comprar de nuevo.',
    rejected: 'No se añadieron créditos. {{reason}}',
    storeUnreachable: 'La tienda no respondió. Si te cobró, recibirás los créditos igualmente.',
  },
  topUp: {
    title: 'Recarga tus créditos',
    short: 'Tienes {{balance}} y necesitas {{shortfall, number}} más.',
    enough: 'Tienes {{balance}}.',
    notNow: 'Ahora no',
  },
};
