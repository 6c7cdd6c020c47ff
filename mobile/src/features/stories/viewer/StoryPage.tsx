import type { Post } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { OfflineNotice } from '../../../api/OfflineNotice';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useDevice } from '../../../device/DeviceContext';
import { useIsInView } from '../../../navigation/useIsInView';
import { makeStyles } from '../../../theme/makeStyles';
import { useTheme } from '../../../theme/useTheme';
import { GiftSheet } from '../../gifts/GiftSheet';
import { RestrictedCover } from '../../posts/card/RestrictedCover';
import { useReporting } from '../../reports/useReporting';
import { useMe } from '../../session/useMe';
import type { Place } from '../reels';
import { Caption } from './Caption';
import { OwnerBar } from './OwnerBar';
import { ReplyBar } from './ReplyBar';
import { Segments } from './Segments';
import { SpokenControls } from './SpokenControls';
import { StoryHeader } from './StoryHeader';
import { StoryMenu } from './StoryMenu';
import { StoryPicture } from './StoryPicture';
import { useShowing } from './useShowing';
import { useStoryGestures, type Move } from './useStoryGestures';

const PHOTO_SECONDS = 6;

interface Props {
  story: Post;
  place: Place;
  reachedBy?: Move;
  isPaused: boolean;
  onPause(isPaused: boolean): void;
  onMove(move: Move): void;
}

export function StoryPage({
  story,
  place,
  reachedBy,
  isPaused,
  onPause,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useDevice();
  const isMine = useMe().id === story.authorId;
  const isInView = useIsInView();
  const { isReporting } = useReporting();
  const { loading, attempt, setLoading, retry } = useShowing(story);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isWriting, setWriting] = useState(false);
  const [isGifting, setGifting] = useState(false);
  const [isReading, setReading] = useState(false);
  const { gesture, movement, isHeld } = useStoryGestures(
    (move) => (isWriting ? Keyboard.dismiss() : onMove(move)),
    reachedBy,
  );
  const [media] = story.media;
  const isUnderSheet = isMenuOpen || isGifting || isReporting;
  const isPlaying = isInView && !(isPaused || isHeld || isUnderSheet || isWriting || isReading);
  const goOn = (): void => onMove('next');

  return (
    <>
      <Animated.View style={[styles.frame, movement]}>
        {media && (
          <StoryPicture
            key={attempt}
            media={media}
            isPlaying={isPlaying}
            onLoading={setLoading}
            onEnd={goOn}
          />
        )}
        <SpokenControls hasNextPerson={Boolean(place.nextPerson)} onMove={onMove} />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('stories.viewer.picture', { name: story.author.displayName })}
            style={StyleSheet.absoluteFill}
          />
        </GestureDetector>
        <View style={[styles.over, isHeld && styles.cleared]}>
          <Gradient colors={[colors.scrim, colors.shadow, colors.clear]} style={styles.top}>
            <Segments
              key={attempt}
              place={place}
              durationMs={(media?.durationSec ?? PHOTO_SECONDS) * 1000}
              isRunning={isPlaying && loading === 'ready' && !story.isBlurred}
              onFull={media?.kind === 'video' ? undefined : goOn}
            />
            <StoryHeader
              story={story}
              isPaused={isPaused || isHeld}
              onPause={onPause}
              onMenu={() => setMenuOpen(true)}
              onClose={() => onMove('close')}
            />
            <OfflineNotice />
          </Gradient>
          <Stack grow gutter justify="center" style={styles.middle}>
            {story.isBlurred && <RestrictedCover />}
            {loading === 'loading' && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                size="large"
                color={colors.text}
                style={styles.spinner}
              />
            )}
            {loading === 'failed' && (
              <Notice
                tone="danger"
                message={t('stories.viewer.failed')}
                action={{ label: t('common.tryAgain'), onPress: retry }}
              />
            )}
          </Stack>
          <Caption story={story} isOpen={isReading} onOpen={setReading} />
        </View>
      </Animated.View>
      {isMine ? (
        <OwnerBar story={story} />
      ) : (
        !story.isBlurred && (
          <ReplyBar
            story={story}
            isWriting={isWriting}
            onWriting={setWriting}
            onGift={() => setGifting(true)}
          />
        )
      )}
      <GiftSheet
        visible={isGifting}
        target={{ kind: 'story', id: story.id }}
        recipient={story.author}
        onClose={() => setGifting(false)}
      />
      {isMenuOpen && (
        <StoryMenu story={story} isMine={isMine} onGone={goOn} onClose={() => setMenuOpen(false)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.glow },
  over: { flex: 1, pointerEvents: 'box-none' },
  cleared: { opacity: 0 },
  top: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xxl },
  middle: { pointerEvents: 'box-none' },
  spinner: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
