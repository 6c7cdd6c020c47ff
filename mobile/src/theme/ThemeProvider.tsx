import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Scheme } from './palettes';
import { themes } from './theme';
import { ThemeContext } from './useTheme';

export type Appearance = Scheme | 'system';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
