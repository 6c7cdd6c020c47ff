import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Avatar } from '../../../components/Avatar';
import { Glow } from '../../../components/Glow';
import { makeStyles } from '../../../theme/makeStyles';
import { motion } from '../../../theme/motion';
import { useTheme } from '../../../theme/useTheme';
import { isOver, type CallView } from '../state/callView';

const SWELL = 1.12;

/** The other person's picture, in a ring that pulses while the call rings. */
export function CallerGlow({ view }: { view: CallView }): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { person, phase } = view;
  const isRinging = phase === 'ringing' || phase === 'incoming';
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isRinging
        ? withRepeat(withTiming(SWELL, motion.pulse), -1, true)
        : withTiming(1, motion.gentle),
    );
  }, [isRinging, scale]);

  return (
    <View style={styles.frame}>
      <Glow
        color={isOver(view) ? colors.accentFill : colors.accent}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[styles.ring, pulse]} />
      <Avatar name={person.displayName} url={person.avatarUrl} size={sizes.call.avatar} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  frame: {
    width: sizes.call.glow,
    height: sizes.call.glow,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    position: 'absolute',
    width: sizes.call.avatar + spacing.xxl,
    height: sizes.call.avatar + spacing.xxl,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.faintBorder,
  },
}));
