import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { describeProgress } from '../../../components/progress';
import { Row } from '../../../components/Row';
import { makeStyles } from '../../../theme/makeStyles';
import type { Place } from '../reels';

// The bar tells the time, so it moves even when the phone asks for less motion.
const steadily = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface Props {
  place: Place;
  durationMs: number;
  isRunning: boolean;
  onFull?(): void;
}

export function Segments({
  place: { id, reel },
  durationMs,
  isRunning,
  onFull,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const finish = useEffectEvent(() => onFull?.());
  const current = reel.indexOf(id);
  const label = t('stories.viewer.progress', { place: current + 1, total: reel.length });

  useEffect(() => {
    if (!isRunning) return;
    const duration = (1 - progress.get()) * durationMs;
    progress.set(withTiming(1, { ...steadily, duration }));
    const ending = setTimeout(() => finish(), duration);
    return () => {
      clearTimeout(ending);
      cancelAnimation(progress);
    };
  }, [durationMs, isRunning, progress]);

  return (
    <Row gap="xs" {...describeProgress(label, (current + 1) / reel.length)}>
      {reel.map((storyId, index) => (
        <View key={storyId} style={styles.segment}>
          <View style={[styles.bar, index >= current && styles.waiting]} />
          {index === current && <Animated.View style={[styles.bar, filling]} />}
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  segment: { flex: 1, height: 3, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { position: 'absolute', inset: 0, transformOrigin: 'left', backgroundColor: colors.text },
  waiting: { opacity: 0.35 },
}));
