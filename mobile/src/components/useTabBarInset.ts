import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/tokens';

/** How far the tab bar floats above the bottom of the screen. */
export function useTabBarLift(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarLift() + sizes.tabBar + spacing.lg;
}

/** Clears the tab bar on a tab, and the home bar on any other screen. */
export function useBottomInset(): number {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  return isTab ? tabBarInset : bottom;
}
