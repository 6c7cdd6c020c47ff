export const cast = {
  maya: { displayName: 'Maya Rao', age: 32, about: 'Potter. Her Self is on' },
  theo: { displayName: 'Theo Marsh', age: 28, about: 'Pupil. No Self yet' },
  ines: { displayName: 'Inês Duarte', age: 37, about: 'Café owner. Her Self is paused' },
  kofi: { displayName: 'Kofi Mensah', age: 41, about: 'Baker. His Self is on' },
  yuna: { displayName: 'Yuna Park', age: 30, about: 'Hiking guide. Her Self is on' },
  omar: { displayName: 'Omar Haddad', age: 45, about: 'His Self answers followers' },
  greta: { displayName: 'Greta Lindqvist', age: 67, about: 'Gardener. No Self yet' },
  sami: { displayName: 'Sami Torres', age: 15, about: 'Aged 15. No Self yet' },
};

export type Handle = keyof typeof cast;

export const handles = Object.keys(cast) as Handle[];

export function addressOf(handle: string): string {
  return `${handle}@meanwhile.test`;
}
