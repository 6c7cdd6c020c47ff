import type { Texts } from '../en';

export const gifts: Texts['gifts'] = {
  open: 'Enviar un regalo',
  yours: 'Regalos recibidos',
  names: {
    heart: 'Corazón',
    coffee: 'Café',
    sunflower: 'Girasol',
    balloons: 'Globos',
    cake: 'Pastel',
    lantern: 'Farol',
    trophy: 'Trofeo',
    rocket: 'Cohete',
    crown: 'Corona',
  },
  shop: {
    choices: 'Regalos',
    choice: '{{name}}, {{cost, number}} créditos',
    cost: '{{cost, number}}',
    to: 'Para {{name}}',
    share: 'Gana el {{percent}}%',
    choose: 'Elige un regalo',
    send: 'Enviar por {{cost, number}} créditos',
    offline: 'Sin conexión. Podrás enviar regalos cuando vuelva.',
  },
  sent: 'para {{name}}',
  received: 'de {{name}}',
  spoken: '{{gift}} {{who}}',
  worth: 'Vale {{cost, number}} créditos',
  forTheir: {
    post: 'Por su post',
    moment: 'Por su Momento',
    story: 'Por su historia',
    agent: 'Por su Yo Digital',
  },
  forYour: {
    post: 'Un regalo por tu post',
    moment: 'Un regalo por tu Momento',
    story: 'Un regalo por tu historia',
    agent: 'Un regalo por tu Yo Digital',
  },
};
