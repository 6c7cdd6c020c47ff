import type { ReactElement, ReactNode } from 'react';
import { themes } from './theme';
import { ThemeContext } from './useTheme';

/** What lies over a picture keeps the dark theme, whatever the app's appearance. */
export function OnDark({ children }: { children: ReactNode }): ReactElement {
  return <ThemeContext value={themes.dark}>{children}</ThemeContext>;
}
