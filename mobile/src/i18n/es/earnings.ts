import type { Texts } from '../en';

export const earnings: Texts['earnings'] = {
  title: 'Ganancias',
  about: 'Movimientos y retiros',
  balance: 'Saldo ganado',
  offline: 'Sin conexión. Esto puede no estar al día y los retiros deben esperar.',
  fromGifts: '{{amount, number}} por regalos',
  fromChats: '{{amount, number}} por chats',
  carryOver: 'Las fracciones de crédito se suman a tu próxima ganancia.',
  fromCredits: 'de tus créditos',
  chart: {
    title: 'Últimos {{days}} días',
    label: 'Créditos ganados cada día',
    day: '{{day}}: {{credits}}',
    best: 'Mejor día: {{day}}, {{credits}}',
  },
  payout: {
    progress: 'Progreso hacia un retiro',
    toGo: 'Por reunir: {{left, number}}. Puedes retirar desde {{minimum, number}} créditos.',
    reached: 'Llegaste al mínimo de {{minimum, number}} créditos.',
    unpayable:
      'No se puede retirar lo que vino de compras de prueba o reembolsadas: {{amount, number}}.',
    request: 'Solicitar un retiro',
    question: '¿Solicitar un retiro?',
    terms:
      '{{amount, number}} créditos salen ahora de tu saldo ganado y quedan retenidos hasta que cobres. Si el retiro falla, los recuperas.',
    confirm: 'Enviar solicitud',
    pending: {
      title: 'Retiro en camino',
      detail: '{{amount, number}} créditos, solicitados el {{date}}',
    },
    done: { title: 'Retiro enviado', detail: '{{amount, number}} créditos, pagados el {{date}}' },
    failed: {
      title: 'El retiro falló',
      detail: 'Recuperaste {{amount, number}} créditos el {{date}}',
    },
  },
  transactions: 'Movimientos',
  in: '+{{amount, number}}',
  out: '−{{amount, number}}',
  someone: 'alguien',
  noteAndTime: '{{note}} · {{when}}',
  kinds: {
    purchase: 'Compra de créditos',
    gift_sent: 'Regalo para {{name}}',
    gift_received: 'Regalo de {{name}}',
    agent_fee: 'Mensaje al Yo Digital de {{name}}',
    agent_earning: 'Tu Yo Digital respondió a {{name}}',
    payout: 'Retiro',
  },
  reversals: {
    purchase: 'Compra reembolsada por la tienda',
    gift_sent: 'Reembolso de tu regalo para {{name}}',
    gift_received: 'Regalo reembolsado a {{name}}',
    agent_fee: 'Reembolso del Yo Digital de {{name}}',
    agent_earning: 'Mensaje reembolsado a {{name}}',
    payout: 'Retiro devuelto a tu saldo',
  },
  notes: {
    pending: 'Pendiente',
    failed: 'No se completó',
    refunded: 'Reembolsado',
    their: 'Por su {{target}}',
    your: 'Por tu {{target}}',
  },
  targets: { post: 'post', moment: 'Momento', story: 'historia', agent: 'Yo Digital' },
  empty: {
    title: 'Aún no hay ganancias',
    message:
      'Ganas el {{percent}}% de cada regalo que recibes y de cada mensaje de pago a tu Yo Digital.',
    action: 'Escribir un post',
  },
};
