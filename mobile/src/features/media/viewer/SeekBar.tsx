import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeProgress, toPercent } from '../../../components/progress';
import { Slider } from '../../../components/Slider';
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

  return (
    <Slider
      {...describeProgress(t('media.position'), value)}
      onStep={(direction) => onSeek(toPercent(value + direction * STEP) / 100)}
      onDrag={onSeek}
    >
      <View style={styles.track}>
        <View style={[styles.played, { width: `${toPercent(value)}%` }]} />
        <View style={styles.thumb} />
      </View>
    </Slider>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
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
