import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useArrival } from './useArrival';

const DROP = 16;

export interface ToastProps {
  message: string;
  tone: 'accent' | 'danger';
}

/** Sits under the header, clear of its buttons and of the keyboard, and lets touches through. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const arrival = useArrival();
  const dropIn = useAnimatedStyle(() => ({
    opacity: arrival.get(),
    transform: [{ translateY: (arrival.get() - 1) * DROP }],
  }));
  return (
    <Animated.View style={[styles.lane, { top }, dropIn]}>
      <Row role={tone === 'danger' ? 'alert' : 'status'} gap="sm" style={styles.toast}>
        <Icon icon={tone === 'danger' ? CircleAlert : CircleCheck} tone={tone} />
        <Text variant="label">{message}</Text>
      </Row>
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes, spacing }) => ({
  lane: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    paddingTop: sizes.header + spacing.xs,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.accentBorder,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
