import type { Post } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { sizes, spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { PostTags } from '../../posts/card/PostTags';

const SHOWN_LINES = 4;

interface Props {
  story: Post;
  /** A tap opens the whole text in a sheet. */
  isOpen: boolean;
  onOpen(isOpen: boolean): void;
}

export function Caption({ story, isOpen, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  const shade = story.text ? colors.scrim : colors.clear;
  return (
    <Gradient colors={[colors.clear, shade, shade]} style={styles.scrim}>
      <PostTags post={story} />
      {story.text ? (
        <Tappable aria-label={story.text} onPress={() => onOpen(true)} style={styles.words}>
          <Text variant={story.media.length ? 'strong' : 'title'} numberOfLines={SHOWN_LINES}>
            {story.text}
          </Text>
        </Tappable>
      ) : null}
      <Sheet visible={isOpen} title={t('stories.creator.caption')} onClose={() => onOpen(false)}>
        <Text selectable>{story.text}</Text>
      </Sheet>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  scrim: {
    gap: spacing.xs,
    padding: spacing.gutter,
    paddingTop: sizes.touch,
    pointerEvents: 'box-none',
  },
  words: { minHeight: sizes.touch, justifyContent: 'center' },
});
