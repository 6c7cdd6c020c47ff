import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../app/hooks';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { useDevice } from '../../../device/DeviceContext';
import { sizes, spacing } from '../../../theme/tokens';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { useTheme } from '../../../theme/useTheme';
import { HiddenPost } from '../../posts/card/HiddenPost';
import { RestrictedCover } from '../../posts/card/RestrictedCover';
import { selectIsHidden } from '../../posts/state/posts';
import { usePost } from '../../posts/usePost';
import { Backdrop } from './Backdrop';
import { Caption } from './Caption';
import { Playback } from './Playback';
import { Rail } from './Rail';
import { usePlayerInsets } from './usePlayerInsets';

const HEADER_SCRIM = 120;
// On the smallest phones a clip's own words begin just under the header.
const SHORT_HEADER_SCRIM = sizes.header + spacing.lg;
const CAPTION_SCRIM = 240;

interface Props {
  postId: string;
  isLoaded: boolean;
  isCurrent: boolean;
  isMuted: boolean;
  isInFeed?: boolean;
}

export const MomentPage = memo(function MomentPage({
  postId,
  isInFeed,
  ...playback
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Gradient } = useDevice();
  const insets = usePlayerInsets();
  const isNarrow = useIsNarrow();
  const post = usePost(postId);
  const isHidden = useAppSelector((state) => isInFeed && selectIsHidden(state, postId));
  if (!post) return null;
  if (isHidden || post.isBlurred) {
    return (
      <Stack grow gutter justify="center">
        {isHidden ? <HiddenPost postId={postId} /> : <RestrictedCover />}
      </Stack>
    );
  }

  const headerScrim = isNarrow
    ? { height: SHORT_HEADER_SCRIM, colors: [colors.background, colors.scrim, colors.clear] }
    : { height: HEADER_SCRIM, colors: [colors.background, colors.clear] };
  return (
    <Stack grow role="article" aria-label={t('moments.by', { name: post.author.displayName })}>
      <Backdrop post={post} />
      <View style={[StyleSheet.absoluteFill, insets]}>
        <Playback post={post} {...playback} />
      </View>
      <Gradient
        colors={headerScrim.colors}
        style={[styles.scrim, styles.top, { height: insets.top + headerScrim.height }]}
      />
      <Row
        gap="md"
        align="flex-end"
        style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <Gradient
          colors={[colors.clear, colors.scrim, colors.background]}
          style={[styles.scrim, styles.bottom, { height: insets.bottom + CAPTION_SCRIM }]}
        />
        <Caption post={post} />
        <Rail post={post} canHide={isInFeed} />
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  controls: {
    flex: 1,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
