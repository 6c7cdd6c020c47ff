import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../theme/makeStyles';
import { motion } from '../theme/motion';
import { describeProgress, toPercent, type ProgressProps } from './progress';

export function ProgressBar({ label, value, tone = 'accent' }: ProgressProps): ReactElement {
  const styles = useStyles();
  const width = `${toPercent(value)}%` as const;
  const filled = useAnimatedStyle(() => ({ width: withTiming(width, motion.gentle) }));
  return (
    <View {...describeProgress(label, value)} style={styles.track}>
      <Animated.View style={[styles.fill, styles[tone], filled]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 5, borderRadius: radius.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.pill },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  self: { backgroundColor: colors.self },
}));
