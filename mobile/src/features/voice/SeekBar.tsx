import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from 'react-native-reanimated';
import { Slider } from '../../components/Slider';
import { formatDuration } from '../../i18n/dates';
import type { Tone } from '../../theme/tones';
import { resample } from './levels';
import { Waveform } from './Waveform';

const STEP_MS = 5000;

interface Props {
  waveform: number[];
  positionMs: number;
  durationMs: number;
  tone: Tone;
  onSeek(positionMs: number): void;
}

export function SeekBar({ waveform, positionMs, durationMs, tone, onSeek }: Props): ReactElement {
  const { t } = useTranslation();
  const [dragged, setDragged] = useState<number>();

  return (
    <Slider
      aria-label={t('voice.position')}
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationMs / 1000)}
      aria-valuenow={Math.ceil(positionMs / 1000)}
      aria-valuetext={t('voice.positionValue', {
        position: formatDuration(positionMs),
        length: formatDuration(durationMs),
      })}
      onStep={(direction) => onSeek(clamp(positionMs + direction * STEP_MS, 0, durationMs))}
      onDrag={setDragged}
      onCancel={() => setDragged(undefined)}
      onRelease={(fraction) => {
        setDragged(undefined);
        onSeek(fraction * durationMs);
      }}
    >
      <Waveform
        tone={tone}
        played={dragged ?? positionMs / durationMs}
        levelsFor={(count) => resample(waveform, count)}
      />
    </Slider>
  );
}
