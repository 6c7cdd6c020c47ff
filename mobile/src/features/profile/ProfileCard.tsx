import type { FullProfile } from '@meanwhile/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Cover } from './Cover';
import { ProfileCounts } from './ProfileCounts';
import { ProfileFrame } from './ProfileFrame';

interface Props {
  profile: FullProfile;
  /** Round buttons across from the avatar. */
  shortcuts?: ReactNode;
  /** The action pills. */
  children: ReactNode;
}

export function ProfileCard({ profile, shortcuts, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { avatarUrl, bio, displayName, handle } = profile;
  return (
    <ProfileFrame
      cover={<Cover handle={handle} />}
      avatar={<Avatar name={displayName} url={avatarUrl} size="xl" />}
      shortcuts={shortcuts}
    >
      <Stack gap="xxs" align="flex-start">
        <Text role="heading" variant="heading">
          {displayName}
        </Text>
        <Row gap="sm" wrap style={styles.ties}>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {t('people.handle', { handle })}
          </Text>
          {profile.followsYou && <Tag label={t('profile.followsYou')} />}
          {profile.isCloseFriend && (
            <Tag tone="accent" icon={Star} label={t('profile.closeFriend')} />
          )}
        </Row>
      </Stack>
      {bio ? <Text>{bio}</Text> : null}
      <ProfileCounts profile={profile} />
      <Row gap="sm">{children}</Row>
    </ProfileFrame>
  );
}

const styles = StyleSheet.create({ ties: { maxWidth: '100%' } });
