import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { giftColors } from '../../theme/giftColors';
import { motion } from '../../theme/motion';
import { sizes, spacing } from '../../theme/tokens';

const PIECES = 22;
const { red, yellow, sky, violet, orange } = giftColors;
const paints = [red, yellow, sky, violet, orange];

/** Bursts once from the middle of its parent. With reduced motion it is simply there. */
export function Confetti(): ReactElement {
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withTiming(1, motion.burst)), [spread]);
  return (
    <>
      {Array.from({ length: PIECES }, (_, index) => (
        <Piece key={index} index={index} spread={spread} />
      ))}
    </>
  );
}

function Piece({ index, spread }: { index: number; spread: SharedValue<number> }): ReactElement {
  const angle = (index / PIECES) * 2 * Math.PI;
  const reach = sizes.gift.stage * (0.5 + (index % 3) * 0.06);
  const flight = useAnimatedStyle(() => ({
    opacity: interpolate(spread.get(), [0, 0.3, 1], [0, 1, 0.85]),
    transform: [
      { translateX: Math.cos(angle) * reach * 1.25 * spread.get() },
      { translateY: Math.sin(angle) * reach * 0.9 * spread.get() },
      { rotate: `${(360 + index * 47) * spread.get()}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: paints[index % paints.length] }, flight]}
    />
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: spacing.sm, height: spacing.xs, borderRadius: spacing.xxs },
});
