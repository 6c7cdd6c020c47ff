import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { toneFills } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { describeProgress, toPercent, type ProgressProps } from './progress';
import { Stack } from './Stack';

const STROKE = 3.5;

interface Props extends ProgressProps {
  size?: number;
  /** Shown in the middle. */
  children?: ReactNode;
}

export function ProgressRing({
  label,
  value,
  tone = 'self',
  size = 46,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const circle = { cx: size / 2, cy: size / 2, r: (size - STROKE) / 2 };
  const length = 2 * Math.PI * circle.r;
  return (
    <Stack
      {...describeProgress(label, value)}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={styles.fromTop}>
        <Svg width={size} height={size} fill="none" strokeWidth={STROKE}>
          <Circle {...circle} stroke={colors[toneFills[tone]]} />
          <Circle
            {...circle}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - toPercent(value) / 100)}
          />
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
