import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme/useTheme';

/** Colours what shows between two screens as one slides over the other. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const { accent, background, card, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary: accent, notification: accent, background, card, text, border },
    };
  }, [scheme, colors]);
}
