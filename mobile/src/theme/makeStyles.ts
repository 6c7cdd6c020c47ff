import { StyleSheet } from 'react-native';
import type { Scheme } from './palettes';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/** Returns a hook whose styles are made once for each theme, not on each render. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme): Styles =>
    (sheets[theme.scheme] ??= StyleSheet.create<Styles>(describe(theme)));

  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
