import type { FullProfile } from '@meanwhile/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { Cover } from './Cover';
import { ProfileCounts } from './ProfileCounts';

interface Props {
  profile: FullProfile;
  /** Round buttons across from the avatar. */
  shortcuts?: ReactNode;
  /** The action pills. */
  children: ReactNode;
}

export function ProfileCard({ profile, shortcuts, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { avatarUrl, bio, displayName, handle } = profile;
  return (
    <Card style={styles.card}>
      <Cover handle={handle} />
      <Stack gap="md" style={styles.body}>
        <Row align="flex-end" justify="space-between">
          <View style={styles.rim}>
            <Avatar name={displayName} url={avatarUrl} size="xl" />
          </View>
          <Row gap="sm">{shortcuts}</Row>
        </Row>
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
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  body: { padding: spacing.lg, paddingTop: 0 },
  rim: {
    marginTop: spacing.xs - sizes.avatar.xl / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  ties: { maxWidth: '100%' },
}));
