import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/makeStyles';
import { toneColors, type Tone } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { LOUDEST } from './levels';

const bar = { width: 3, pitch: 5, tallest: 26 };
const UNPLAYED_OPACITY = 0.5;

interface Props {
  /** The levels to draw, given how many bars there is room for. */
  levelsFor(count: number): number[];
  tone: Tone;
  /** The fraction that is drawn at full strength. */
  played?: number;
}

export function Waveform({ levelsFor, tone, played = 1 }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[toneColors[tone]];
  const [count, setCount] = useState(0);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setCount(Math.floor(nativeEvent.layout.width / bar.pitch))}
      style={styles.bars}
    >
      {levelsFor(count).map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(bar.width, (level / LOUDEST) * bar.tallest) },
            index >= played * count && styles.unplayed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  bars: {
    height: bar.tallest,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: { width: bar.width, borderRadius: radius.pill },
  unplayed: { opacity: UNPLAYED_OPACITY },
}));
