import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../theme/motion';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/useTheme';

const DIMMED = 0.5;

interface Props {
  width?: DimensionValue;
  height?: number;
  radius?: keyof Theme['radius'];
  style?: StyleProp<ViewStyle>;
}

/** One pulsing shape: by default a line of text, or a circle when it is as wide as it is high. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'pill',
  style,
}: Props): ReactElement {
  const theme = useTheme();
  const isStill = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isStill) opacity.set(withRepeat(withTiming(DIMMED, motion.pulse), -1, true));
  }, [isStill, opacity]);

  const shape = {
    width,
    height,
    borderRadius: theme.radius[radius],
    backgroundColor: theme.colors.border,
  };
  return <Animated.View aria-hidden style={[shape, style, pulse]} />;
}
