import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

const COIN_HEIGHT = 5;
const TALLEST = 6;

/** From back to front. Each stack has `more` coins than the pile's rank. */
const stacks = [
  { x: 17, y: 39, more: 2 },
  { x: 32, y: 41, more: 0 },
];

/** A pile that grows with `rank`, counted from 0. */
export function CoinPile({ rank }: { rank: number }): ReactElement {
  const { colors, sizes } = useTheme();
  const coins = stacks.flatMap(({ x, y, more }) =>
    Array.from({ length: Math.min(rank + more, TALLEST) || 1 }, (_, level) => ({
      x,
      y: y - (level + 1) * COIN_HEIGHT,
    })),
  );
  const lift = (Math.min(...coins.map(({ y }) => y)) - 2 * COIN_HEIGHT) / 2;
  return (
    <View aria-hidden>
      <Svg width={sizes.button} height={sizes.button} viewBox={`0 ${lift} 48 48`}>
        {coins.map(({ x, y }) => (
          <G key={`${x} ${y}`} stroke={colors.accentText} strokeWidth={1.4}>
            <Path
              d={`M${x - 12} ${y}v${COIN_HEIGHT}a12 5 0 0 0 24 0V${y}z`}
              fill={colors.accentBorder}
            />
            <Ellipse cx={x} cy={y} rx={12} ry={5} fill={colors.accentFill} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
