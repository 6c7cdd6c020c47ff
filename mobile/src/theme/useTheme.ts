import { createContext, useContext } from 'react';
import { themes, type Theme } from './theme';

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
