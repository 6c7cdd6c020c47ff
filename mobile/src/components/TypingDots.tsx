import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles } from '../theme/makeStyles';
import { motion } from '../theme/motion';
import { Row } from './Row';

const DIAMETER = 6;
const DIMMED = 0.3;
const DELAYS_MS = [0, 200, 400];

interface Props {
  tone: 'muted' | 'self';
}

export function TypingDots({ tone }: Props): ReactElement {
  return (
    <Row aria-hidden gap="xs">
      {DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} tone={tone} delayMs={delayMs} />
      ))}
    </Row>
  );
}

function Dot({ tone, delayMs }: Props & { delayMs: number }): ReactElement {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isStill) return;
    opacity.set(withDelay(delayMs, withRepeat(withTiming(DIMMED, motion.pulse), -1, true)));
  }, [delayMs, isStill, opacity]);

  return <Animated.View style={[styles.dot, styles[tone], pulse]} />;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  dot: { width: DIAMETER, height: DIAMETER, borderRadius: radius.pill },
  muted: { backgroundColor: colors.muted },
  self: { backgroundColor: colors.self },
}));
