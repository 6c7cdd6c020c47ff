import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens';

/** True on the smallest phones, where pictures and gaps give way to words. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrowScreen;
}
