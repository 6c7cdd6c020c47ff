import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../../components/useTabBarInset';

/** Keeps the stage clear of the notch and the bars, which would hide part of it. */
export function usePlayerInsets(): { top: number; bottom: number } {
  return { top: useSafeAreaInsets().top, bottom: useBottomInset() };
}
