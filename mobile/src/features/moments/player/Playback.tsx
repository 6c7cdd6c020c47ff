import type { Post } from '@meanwhile/contract';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { useTheme } from '../../../theme/useTheme';
import { postsApi } from '../../posts/postsApi';
import { Soundtrack } from '../music/Soundtrack';
import { MomentStage } from '../stage/MomentStage';
import { Clip } from './Clip';

interface Props {
  post: Post;
  /** Whether it holds a player. Without one, the poster shows. */
  isLoaded: boolean;
  isCurrent: boolean;
  isMuted: boolean;
}

/** The stage of one Moment, which a tap pauses. Music takes the place of the clip's own sound. */
export function Playback({ post, isLoaded, isCurrent, isMuted }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const isOnline = useIsOnline();
  const [readAgain] = postsApi.useLazyGetPostQuery();
  const [state, setState] = useState<'loading' | 'ready' | 'failed' | 'cutOff'>('loading');
  const [isBuffering, setBuffering] = useState(false);
  const [isPaused, setPaused] = useState(false);
  if (isPaused && !isCurrent) setPaused(false);
  if ((state !== 'loading' && !isLoaded) || (state === 'cutOff' && isOnline)) setState('loading');

  // Reading the post again renews a link that has run out.
  const retry = (): void => void readAgain(post.id).then(() => setState('loading'));
  const [clip] = post.media;
  const hasFailed = state === 'failed' || state === 'cutOff';
  const isOn = isLoaded && isCurrent && !hasFailed;
  const isPlaying = isOn && state === 'ready' && !isPaused;
  return (
    <>
      <MomentStage post={post}>
        {clip && isLoaded && !hasFailed && (
          <Clip
            url={clip.url}
            isCurrent={isCurrent}
            isPlaying={isPlaying}
            isMuted={isMuted || Boolean(post.musicTrackId)}
            onReady={() => setState('ready')}
            onBuffer={setBuffering}
            onError={() => setState(isOnline ? 'failed' : 'cutOff')}
          />
        )}
      </MomentStage>
      {isOn && post.musicTrackId && (
        <Soundtrack trackId={post.musicTrackId} isPlaying={isPlaying && !isMuted} />
      )}
      {isOn && (
        <Pressable
          role="button"
          aria-label={t(isPaused ? 'media.play' : 'media.pause')}
          onPress={() => setPaused(!isPaused)}
          style={styles.cover}
        >
          {isPaused && (
            <View style={styles.plate}>
              <Play size={sizes.icon.xl} color={colors.text} fill={colors.text} />
            </View>
          )}
          {!isPaused && (state === 'loading' || isBuffering) && (
            <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.text} />
          )}
        </Pressable>
      )}
      {hasFailed && (
        <View style={styles.cover}>
          <Stack role="alert" gap="md" style={styles.failure}>
            <Text variant="label" align="center">
              {t(state === 'cutOff' ? 'moments.cutOff' : 'media.failed.video')}
            </Text>
            {state === 'failed' && <Button compact label={t('common.tryAgain')} onPress={retry} />}
          </Stack>
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  plate: { padding: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.scrim },
  failure: {
    maxWidth: '58%',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.floating,
  },
}));
