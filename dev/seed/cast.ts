export const cast = {
  maya: { displayName: 'Maya Rao', age: 32, about: 'Potter, with a Digital Self' },
  theo: { displayName: 'Theo Marsh', age: 28, about: 'Takes Maya’s class' },
  ines: { displayName: 'Inês Duarte', age: 37, about: 'Runs a café' },
  kofi: { displayName: 'Kofi Mensah', age: 41, about: 'Baker, with a Digital Self' },
  yuna: { displayName: 'Yuna Park', age: 30, about: 'Guide, with a Digital Self' },
  omar: { displayName: 'Omar Haddad', age: 45, about: 'Teaches the oud' },
  greta: { displayName: 'Greta Lindqvist', age: 67, about: 'Doesn’t follow Maya' },
  sami: { displayName: 'Sami Torres', age: 15, about: 'A teenager' },
  priya: { displayName: 'Priya Aziz', age: 34, about: 'A moderator' },
};

export type Handle = keyof typeof cast;

export const handles = Object.keys(cast) as Handle[];

export function addressOf(handle: string): string {
  return `${handle}@meanwhile.test`;
}
