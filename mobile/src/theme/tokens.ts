export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radius = {
  tail: 7,
  sm: 12,
  row: 18,
  bubble: 22,
  card: 24,
  tabBar: 28,
  sheet: 30,
  pill: 999,
};

export const sizes = {
  hairline: 1,
  touch: 44,
  button: 48,
  field: 52,
  sheetRow: 52,
  header: 60,
  tabBar: 68,
  conversationRow: 76,
  cover: 104,
  shutter: 76,
  storyRing: 66,
  narrowScreen: 360,
  iconStroke: 2.2,
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 30 },
  avatar: { xs: 28, sm: 36, md: 42, lg: 52, xl: 88 },
  gift: { tile: 64, skeleton: 122, stage: 152, card: 272 },
  call: {
    avatar: 136,
    glow: 296,
    status: 150,
    control: 50,
    largeControl: 72,
    selfView: { width: 96, height: 136 },
  },
};

/** Each weight is its own file, so styles name a family and never set `fontWeight`. */
export const fonts = {
  regular: 'Manrope-Regular',
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
};

/** How far text may grow inside a shape of fixed size, such as the tab bar or a code box. */
export const FIXED_SHAPE_FONT_SCALE = 1.3;

export type Space = keyof typeof spacing;
export type IconSize = keyof typeof sizes.icon;
export type AvatarSize = keyof typeof sizes.avatar;
export type TextVariant = keyof typeof typography;
