import { palettes, type Palette, type Scheme } from './palettes';
import { fonts, radius, sizes, spacing, typography } from './tokens';

const tokens = { spacing, radius, sizes, fonts, typography };

export type Theme = typeof tokens & { scheme: Scheme; colors: Palette; floatingShadow: string };

function createTheme(scheme: Scheme): Theme {
  const colors = palettes[scheme];
  return { ...tokens, scheme, colors, floatingShadow: `0px 8px 24px ${colors.shadow}` };
}

export const themes = { dark: createTheme('dark'), light: createTheme('light') };
