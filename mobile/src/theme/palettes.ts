// Whatever text sits on is opaque, so that its contrast does not depend on what lies beneath.
const dark = {
  background: '#060918',
  /** The background at no opacity, for a fade that does not pass through grey. */
  clear: '#06091800',
  card: '#0E1228',
  raised: '#171C3A',
  floating: '#121738',
  glow: '#181C48',
  halo: 'rgba(86, 97, 224, 0.5)',

  text: '#F4F6FF',
  muted: '#A6AED4',

  accent: '#5661E0',
  accentText: '#A9B0FF',
  accentFill: '#242A62',
  accentWash: '#121634',
  accentBorder: '#5058B8',
  onAccent: '#FFFFFF',

  self: '#5EE6C8',
  selfFill: '#173F42',
  selfWash: '#0F2930',
  selfBorder: 'rgba(94, 230, 200, 0.34)',

  warning: '#FFC46B',
  warningFill: '#332B2F',
  danger: '#FB7185',
  dangerFill: '#341E35',
  hangUp: '#D92D4E',
  /** Fills a rating's star, whose outline carries the contrast. */
  star: '#FFC46B',

  border: 'rgba(123, 134, 255, 0.18)',
  faintBorder: 'rgba(123, 134, 255, 0.1)',
  track: '#2E3560',
  scrim: 'rgba(2, 3, 12, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.4)',

  avatarTints: ['#B9A8FF', '#8FD3F7', '#FFD58A', '#FFA9BA', '#FFB79B', '#A9BCFF'],
  onAvatar: '#141833',
};

export type Palette = typeof dark;

const light: Palette = {
  background: '#F1F3FA',
  clear: '#F1F3FA00',
  card: '#FFFFFF',
  raised: '#E6E9F6',
  floating: '#FFFFFF',
  glow: '#E1E4FC',
  halo: 'rgba(70, 80, 207, 0.3)',

  text: '#141833',
  muted: '#565E86',

  accent: '#4650CF',
  accentText: '#4650CF',
  accentFill: '#DFE2FC',
  accentWash: '#F8F8FF',
  accentBorder: '#7880DE',
  onAccent: '#FFFFFF',

  self: '#08705C',
  selfFill: '#C8EFE4',
  selfWash: '#E2F7F1',
  selfBorder: 'rgba(8, 112, 92, 0.32)',

  warning: '#8F5600',
  warningFill: '#FDEDD0',
  danger: '#C62847',
  dangerFill: '#FDE8EC',
  hangUp: dark.hangUp,
  star: dark.star,

  border: 'rgba(70, 80, 207, 0.16)',
  faintBorder: 'rgba(70, 80, 207, 0.1)',
  track: '#C3C8E2',
  scrim: 'rgba(20, 24, 51, 0.42)',
  shadow: 'rgba(35, 42, 110, 0.14)',

  avatarTints: dark.avatarTints,
  onAvatar: dark.onAvatar,
};

export const palettes = { dark, light };

export type Scheme = keyof typeof palettes;
export type ColorName = Exclude<keyof Palette, 'avatarTints'>;
