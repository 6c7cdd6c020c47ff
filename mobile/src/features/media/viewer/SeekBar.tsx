import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { describeProgress, toPercent } from '../../../components/progress';
import { makeStyles } from '../../../theme/makeStyles';

const STEP = 0.1;

interface Props {
  /** From 0 to 1. */
  value: number;
  onSeek(value: number): void;
}

export function SeekBar({ value, onSeek }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const seek = (to: number): void => onSeek(toPercent(to) / 100);
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    seek(nativeEvent.locationX / width);

  return (
    <View
      {...describeProgress(t('media.position'), value)}
      role="slider"
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seek(value + (nativeEvent.actionName === 'increment' ? STEP : -STEP))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={styles.target}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: `${toPercent(value)}%` }]} />
        <View style={styles.thumb} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  target: { flex: 1, height: sizes.touch, justifyContent: 'center' },
  track: {
    height: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
    pointerEvents: 'none',
  },
  played: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accentText },
  thumb: {
    width: spacing.md,
    height: spacing.md,
    marginLeft: -spacing.md / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
