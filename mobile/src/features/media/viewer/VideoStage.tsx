import type { Media } from '@meanwhile/contract';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { VideoRef } from 'react-native-video';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/dates';
import { makeStyles } from '../../../theme/makeStyles';
import { useTheme } from '../../../theme/useTheme';
import { Video } from '../Video';
import { SeekBar } from './SeekBar';
import { Stage } from './Stage';
import type { Zoom } from './useZoom';

interface Props {
  media: Media;
  zoom: Zoom;
  onError(): void;
}

export function VideoStage({ media, zoom, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const player = useRef<VideoRef>(null);
  const [state, setState] = useState<'loading' | 'playing' | 'paused' | 'ended'>('loading');
  const [isBuffering, setBuffering] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const durationSec = media.durationSec ?? 0;
  const isPlaying = state === 'playing';

  function seek(fraction: number): void {
    player.current?.seek(fraction * durationSec);
    setPositionSec(fraction * durationSec);
    if (state === 'ended') setState('paused');
  }

  function playOrPause(): void {
    if (state === 'ended') seek(0);
    setState(isPlaying ? 'paused' : 'playing');
  }

  return (
    <>
      <Stage label={t('media.video')} zoom={zoom}>
        <Video
          ref={player}
          url={media.url}
          posterUrl={media.thumbnailUrl}
          paused={!isPlaying}
          onLoad={() => setState((now) => (now === 'loading' ? 'playing' : now))}
          onBuffer={(buffer) => setBuffering(buffer.isBuffering)}
          onProgress={({ currentTime }) => setPositionSec(Math.min(currentTime, durationSec))}
          onEnd={() => setState('ended')}
          onError={onError}
        />
      </Stage>
      {(state === 'loading' || isBuffering) && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.text}
          style={styles.spinner}
        />
      )}
      <Row gap="md" style={[styles.tray, { bottom }]}>
        <IconButton
          variant="primary"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'media.pause' : 'media.play')}
          disabled={state === 'loading'}
          onPress={playOrPause}
        />
        <SeekBar value={durationSec && positionSec / durationSec} onSeek={seek} />
        <Text variant="caption" style={styles.time}>
          {t('media.elapsed', {
            position: formatDuration(positionSec * 1000),
            duration: formatDuration(durationSec * 1000),
          })}
        </Text>
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tray: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.floating,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
