import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { makeStyles } from '../theme/makeStyles';
import { motion } from '../theme/motion';

const THUMB = 24;
const TRAVEL = 20;
const RIM = 3;

/** The picture of a switch. `Toggle` makes it a control. */
export function ToggleTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const position = useDerivedValue(() => withTiming(value ? 1 : 0, motion.quick));
  const lit = useAnimatedStyle(() => ({ opacity: position.get() }));
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * TRAVEL }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.light, lit]} />
      <Animated.View style={[styles.thumb, slid]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: {
    width: THUMB + TRAVEL + 2 * RIM,
    padding: RIM,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  light: { borderRadius: radius.pill, backgroundColor: colors.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
    boxShadow: `0px 1px 3px ${colors.shadow}`,
  },
}));
