import type { Texts } from '../en';

export const moderation: Texts['moderation'] = {
  title: 'Cola de moderación',
  tabs: { cases: 'Denuncias', decisions: 'Decisiones' },
  offline: 'Sin conexión. Conéctate para decidir.',
  noCasesTitle: 'Nada que revisar',
  noCases: 'Las denuncias aparecen aquí, empezando por la más antigua.',
  checkAgain: 'Volver a comprobar',
  noDecisionsTitle: 'Aún no hay decisiones',
  noDecisions: 'Aquí queda registrada cada decisión y quién la tomó.',
  seeCases: 'Ver denuncias',
  kinds: {
    post: 'Post',
    moment: 'Momento',
    story: 'Historia',
    reply: 'Respuesta',
    message: 'Mensaje',
    user: 'Cuenta',
    agent: 'Yo Digital',
  },
  reports_one: '{{count}} denuncia',
  reports_other: '{{count}} denuncias',
  asReported: 'Tal como estaba al denunciarse',
  excerpt_zero: 'Lo que se denunció',
  excerpt_one: 'Se denunció con {{count}} adjunto',
  excerpt_other: 'Se denunció con {{count}} adjuntos',
  quote: '“{{words}}”',
  decidedBy: 'Por {{name}} · {{ago}}',
  note: 'Nota para el registro (opcional)',
  toldReason: 'El motivo que verá',
  toldReasonMissing: 'Explícale el motivo.',
  appealSuspension: 'Apelar la suspensión',
  actions: {
    dismiss: {
      label: 'Desestimar',
      title: '¿Desestimar este caso?',
      message: 'El caso se cierra y no se retira nada.',
      done: 'Caso desestimado',
    },
    remove: {
      label: 'Retirar',
      title: '¿Retirar este contenido?',
      message: 'Desaparecerá para todo el mundo. No se puede deshacer.',
      done: 'Contenido retirado',
    },
    suspend_agent: {
      label: 'Suspender Yo Digital',
      title: '¿Suspender el Yo Digital de {{name}}?',
      message:
        'No responderá hasta que moderación lo restablezca. Si se denunció una respuesta o un mensaje, también se retira.',
      done: 'Yo Digital suspendido',
    },
    ban: {
      label: 'Expulsar',
      title: '¿Expulsar a {{name}}?',
      message:
        'Su sesión se cierra al instante y no podrá volver a entrar. Si se denunció un post o un mensaje, también se retira.',
      done: 'Cuenta expulsada',
    },
    lift_ban: {
      label: 'Readmitir',
      title: '¿Readmitir a {{name}}?',
      message: 'Podrá volver a iniciar sesión. Lo que se retiró no se recupera.',
      done: 'Cuenta readmitida',
    },
    restore_agent: {
      label: 'Restablecer Yo Digital',
      title: '¿Restablecer el Yo Digital de {{name}}?',
      message: 'Volverá en pausa, y esa persona podrá activarlo de nuevo.',
      done: 'Yo Digital restablecido',
    },
  },
  banned: {
    title: 'Tu cuenta ha sido expulsada',
    lead: 'El equipo de moderación revisó una denuncia y expulsó esta cuenta de Meanwhile.',
    reason: 'El motivo',
    effect:
      'Mientras dure la expulsión no podrás iniciar sesión, tu perfil estará oculto y tu Yo Digital no responderá.',
    appeal: 'Apelar la expulsión',
    leave: 'Volver al inicio de sesión',
  },
};
