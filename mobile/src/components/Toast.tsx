import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useArrival } from './useArrival';
import { useTabBarInset } from './useTabBarInset';

const RISE = 16;

export interface ToastProps {
  message: string;
  tone: 'accent' | 'danger';
}

/** Floats above the keyboard and the tab bar or composer, and lets touches through. */
export function Toast({
  message,
  tone,
  dockHeight,
}: ToastProps & { dockHeight: number }): ReactElement {
  const styles = useStyles();
  // Clears a form's second button too.
  const aboveTabBar = useTabBarInset() + sizes.button;
  const bottom = Math.max(aboveTabBar, useSafeAreaInsets().bottom + dockHeight);
  const { height: keyboardShift } = useReanimatedKeyboardAnimation();
  const arrival = useArrival();
  const riseIn = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ translateY: keyboardShift.get() + (1 - arrival.get()) * RISE }],
  }));
  return (
    <Animated.View style={[styles.lane, { bottom }, riseIn]}>
      <Row role={tone === 'danger' ? 'alert' : 'status'} gap="sm" style={styles.toast}>
        <Icon icon={tone === 'danger' ? CircleAlert : CircleCheck} tone={tone} />
        <Text variant="label">{message}</Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius }) => ({
  lane: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.accentBorder,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
