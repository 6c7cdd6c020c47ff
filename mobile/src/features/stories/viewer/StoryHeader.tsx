import type { Post } from '@meanwhile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../api/useNow';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { formatAgo, MINUTE_MS } from '../../../i18n/dates';
import { sizes, spacing } from '../../../theme/tokens';
import { useOpenProfile } from '../../profile/useOpenProfile';

const bare = { variant: 'ghost', tone: 'default' } as const;

interface Props {
  story: Post;
  isPaused: boolean;
  onPause(isPaused: boolean): void;
  onMenu(): void;
  onClose(): void;
}

export function StoryHeader({ story, isPaused, onPause, onMenu, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const now = useNow(MINUTE_MS);
  const { id, displayName: name, avatarUrl } = story.author;
  return (
    <Row>
      <Tappable
        aria-label={t('profile.open', { name })}
        onPress={() => openProfile(id)}
        style={styles.author}
      >
        <Avatar name={name} url={avatarUrl} size="sm" />
        <Stack grow>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {formatAgo(story.createdAt, now)}
          </Text>
        </Stack>
      </Tappable>
      <IconButton
        {...bare}
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'stories.viewer.play' : 'stories.viewer.pause')}
        onPress={() => onPause(!isPaused)}
      />
      <IconButton {...bare} icon={Ellipsis} label={t('stories.menu.open')} onPress={onMenu} />
      <IconButton {...bare} icon={X} iconSize="lg" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
  },
});
