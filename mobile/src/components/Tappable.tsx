import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SHRINK = 0.03;
const PRESSED_FADE = 0.18;
const DISABLED_OPACITY = 0.45;

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It must not hold another control. */
export function Tappable({ role = 'button', style, ...rest }: TappableProps): ReactElement {
  const pressure = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : PRESSED_SHRINK;
  const restingOpacity = rest.disabled && !rest['aria-busy'] ? DISABLED_OPACITY : 1;
  const feedback = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressure.get() * PRESSED_FADE,
    transform: [{ scale: 1 - pressure.get() * shrink }],
  }));

  return (
    <AnimatedPressable
      {...rest}
      role={role}
      onPressIn={() => pressure.set(withTiming(1, motion.press))}
      onPressOut={(event) => {
        pressure.set(withTiming(0, motion.quick));
        rest.onPressOut?.(event);
      }}
      style={[style, feedback]}
    />
  );
}
