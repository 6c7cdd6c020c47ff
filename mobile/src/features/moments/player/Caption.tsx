import type { Post } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAgo } from '../../../i18n/useAgo';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FIXED_SHAPE_FONT_SCALE, sizes, spacing } from '../../../theme/tokens';
import { PostTags } from '../../posts/card/PostTags';
import { TrackName } from './TrackName';

export function Caption({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ago = useAgo(post.createdAt);
  const [isOpen, setOpen] = useState(false);
  const name = post.author.displayName;
  return (
    <Stack grow align="flex-start" style={styles.caption}>
      <PostTags post={post} />
      <Tappable
        role="link"
        aria-label={t('posts.profileOf', { name })}
        onPress={() => navigation.navigate('UserProfile', { userId: post.authorId })}
        style={styles.author}
      >
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE} style={styles.ago}>
          {ago}
        </Text>
      </Tappable>
      {post.text ? (
        <Tappable onPress={() => setOpen(true)} style={styles.words}>
          <Text variant="small" numberOfLines={2}>
            {post.text}
          </Text>
        </Tappable>
      ) : null}
      {post.musicTrackId && <TrackName trackId={post.musicTrackId} />}
      <Sheet visible={isOpen} title={name} onClose={() => setOpen(false)}>
        <Text selectable>{post.text}</Text>
      </Sheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  caption: { pointerEvents: 'box-none' },
  author: {
    maxWidth: '100%',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  ago: { flexShrink: 0 },
  words: { alignSelf: 'stretch', marginTop: -spacing.md, paddingVertical: spacing.md },
});
