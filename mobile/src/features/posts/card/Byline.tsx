import type { Post } from '@meanwhile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAgo } from '../../../i18n/useAgo';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { sizes, spacing } from '../../../theme/tokens';
import { PostMenu } from './PostMenu';

export function Byline({ post, canHide }: { post: Post; canHide?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ago = useAgo(post.createdAt);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { avatarUrl, displayName: name, handle } = post.author;
  return (
    <Row>
      <Tappable
        role="link"
        aria-label={t('posts.profileOf', { name })}
        onPress={() => navigation.navigate('UserProfile', { userId: post.authorId })}
        style={styles.author}
      >
        <Avatar
          name={name}
          url={avatarUrl}
          size={post.replyToId ? 'sm' : 'md'}
          ring={post.byAgent}
        />
        <Stack grow align="flex-start">
          <Text variant={post.replyToId ? 'label' : 'strong'} numberOfLines={1}>
            {name}
          </Text>
          <Text variant={post.replyToId ? 'caption' : 'small'} tone="muted" numberOfLines={1}>
            {t('posts.byline', { handle, ago })}
          </Text>
        </Stack>
      </Tappable>
      <IconButton
        icon={Ellipsis}
        variant="ghost"
        label={t(post.replyToId ? 'posts.menu.openReply' : 'posts.menu.open')}
        onPress={() => setMenuOpen(true)}
        style={styles.menu}
      />
      {isMenuOpen && <PostMenu post={post} canHide={canHide} onClose={() => setMenuOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  menu: { marginRight: -spacing.sm },
});
