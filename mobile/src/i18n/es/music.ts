import type { Texts } from '../en';

export const music: Texts['music'] = {
  none: { title: 'Sin música', mood: 'El sonido de tu clip' },
  tracks: {
    daybreak: { title: 'Amanecer', mood: 'Cuerdas y campanas alegres' },
    kiln: { title: 'Horno', mood: 'Teclas cálidas, sin prisa' },
    harbour: { title: 'Puerto', mood: 'Una guitarra tranquila' },
    market: { title: 'Mercado', mood: 'Una marimba animada' },
    lanterns: { title: 'Faroles', mood: 'Caja de música al anochecer' },
    drift: { title: 'Deriva', mood: 'Lenta y ligera' },
  },
};
