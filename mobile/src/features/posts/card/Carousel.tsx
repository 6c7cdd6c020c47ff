import type { Media } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { makeStyles } from '../../../theme/makeStyles';
import { OnDark } from '../../../theme/OnDark';
import { aspectRatioOf } from '../../media/shape';
import { CarouselMarks } from './CarouselMarks';
import { Slide } from './Slide';
import { useSwipe } from './useSwipe';

const shapes = { tallest: 4 / 5, widest: 16 / 9 };
const spokenActions = [{ name: 'activate' }, { name: 'increment' }, { name: 'decrement' }];

interface Props {
  postId: string;
  media: Media[];
  /** Keeps a video still while something covers it. */
  isHeld: boolean;
  onPress(shown?: Media): void;
}

export function Carousel({ postId, media, isHeld, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = media.length;
  const { page, gesture, movement, measure, turnTo } = useSwipe(total, (tapped) =>
    onPress(media[tapped]),
  );
  const isVideo = media[page]?.kind === 'video';

  function act({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onPress(media[page]);
    else turnTo(page + (actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        {...(total > 1
          ? {
              role: 'slider',
              'aria-valuemin': 1,
              'aria-valuemax': total,
              'aria-valuenow': page + 1,
            }
          : { role: 'img' })}
        aria-label={t(isVideo ? 'posts.media.video' : 'posts.media.image', {
          place: page + 1,
          total,
        })}
        accessibilityActions={spokenActions}
        onAccessibilityAction={act}
        onLayout={measure}
        style={[styles.frame, { aspectRatio: media[0] && aspectRatioOf(media[0], shapes) }]}
      >
        <Animated.View style={[styles.strip, movement]}>
          {media.map((item, index) => (
            <View key={index} style={styles.slide}>
              {Math.abs(index - page) <= 1 && (
                <Slide postId={postId} media={item} isCurrent={index === page && !isHeld} />
              )}
            </View>
          ))}
        </Animated.View>
        <OnDark>
          <CarouselMarks page={page} total={total} isVideo={isVideo} />
        </OnDark>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    width: '100%',
    borderRadius: radius.row,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  strip: { position: 'absolute', inset: 0, flexDirection: 'row', pointerEvents: 'none' },
  slide: { width: '100%' },
}));
