import type { Media } from '@meanwhile/contract';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDuration } from '../../i18n/dates';
import { makeStyles } from '../../theme/makeStyles';
import { toneColors } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { SeekBar } from './SeekBar';
import { usePlayback } from './usePlayback';

const WIDTH = 236;

interface Props {
  /** The same before and after the note is delivered. */
  noteId: string;
  media: Media;
  waveform: number[] | null;
  isOnAccent: boolean;
}

export function VoiceNote({ noteId, media, waveform, isOnAccent }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { status, positionMs, toggle, seek } = usePlayback(noteId, media.url);
  const durationMs = (media.durationSec ?? 0) * 1000;
  const isPaused = status === 'paused';
  const tone = isOnAccent ? 'onAccent' : 'accent';

  return (
    <Row gap="sm" style={styles.note}>
      <IconButton
        icon={isPaused ? Play : Pause}
        variant="primary"
        label={t(isPaused ? 'voice.play' : 'voice.pause')}
        onPress={toggle}
        style={isOnAccent && styles.outlined}
      />
      <SeekBar
        waveform={waveform ?? []}
        positionMs={Math.min(positionMs, durationMs)}
        durationMs={durationMs}
        tone={tone}
        onSeek={seek}
      />
      <Stack align="flex-end" style={styles.time}>
        {status === 'loading' ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors[toneColors[tone]]} />
        ) : (
          <Text variant="tag" tone={isOnAccent ? 'onAccent' : 'default'} style={styles.digits}>
            {formatDuration(positionMs || durationMs)}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  note: { width: WIDTH, maxWidth: '100%', pointerEvents: 'box-none' },
  outlined: { borderWidth: sizes.hairline, borderColor: colors.onAccent },
  time: { minWidth: spacing.xl + spacing.xs, pointerEvents: 'none' },
  digits: { fontVariant: ['tabular-nums'] },
}));
