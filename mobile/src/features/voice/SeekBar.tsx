import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { formatDuration } from '../../i18n/dates';
import { sizes } from '../../theme/tokens';
import type { Tone } from '../../theme/tones';
import { resample } from './levels';
import { Waveform } from './Waveform';

const STEP_MS = 5000;
const steps = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  waveform: number[];
  positionMs: number;
  durationMs: number;
  tone: Tone;
  onSeek(positionMs: number): void;
}

export function SeekBar({ waveform, positionMs, durationMs, tone, onSeek }: Props): ReactElement {
  const { t } = useTranslation();
  const width = useRef(1);
  const [dragged, setDragged] = useState<number>();
  const fractionAt = ({ nativeEvent }: GestureResponderEvent): number =>
    clamp(nativeEvent.locationX / width.current, 0, 1);

  return (
    <View
      accessible
      role="slider"
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationMs / 1000)}
      aria-valuenow={Math.ceil(positionMs / 1000)}
      aria-valuetext={t('voice.positionValue', {
        position: formatDuration(positionMs),
        length: formatDuration(durationMs),
      })}
      accessibilityActions={steps}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(clamp(positionMs + (actionName === 'increment' ? STEP_MS : -STEP_MS), 0, durationMs))
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setDragged(fractionAt(event))}
      onResponderMove={(event) => setDragged(fractionAt(event))}
      onResponderTerminate={() => setDragged(undefined)}
      onResponderRelease={(event) => {
        setDragged(undefined);
        onSeek(fractionAt(event) * durationMs);
      }}
      style={styles.track}
    >
      <Waveform
        tone={tone}
        played={dragged ?? positionMs / durationMs}
        levelsFor={(count) => resample(waveform, count)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: sizes.touch, justifyContent: 'center' },
});
