import { limits, type FullProfile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { makeStyles } from '../../theme/makeStyles';
import { useFollow } from '../people/useFollow';

const lists = [
  { kind: 'followers', screen: 'Followers' },
  { kind: 'following', screen: 'Following' },
] as const;

export function ProfileCounts({ profile }: { profile: FullProfile }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unconfirmed = Number(useFollow(profile).isFollowing) - Number(profile.isFollowing);
  const counts = { ...profile.counts, followers: profile.counts.followers + unconfirmed };
  return (
    <Row style={styles.counts}>
      <View accessible style={styles.count}>
        <Count kind="posts" count={counts.posts} />
      </View>
      {lists.map(({ kind, screen }) => (
        <Tappable
          key={kind}
          onPress={() => navigation.push(screen, { userId: profile.id })}
          style={[styles.count, styles.divided]}
        >
          <Count kind={kind} count={counts[kind]} />
        </Tappable>
      ))}
    </Row>
  );
}

function Count({
  kind,
  count,
}: {
  kind: keyof FullProfile['counts'];
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const limit = limits.countedPosts;
  return (
    <>
      <Text variant="heading" numberOfLines={1}>
        {kind === 'posts' && count > limit ? t('common.countOverflow', { limit }) : count}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {t(`profile.counts.${kind}`, { count })}
      </Text>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  counts: {
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    borderWidth: sizes.hairline,
    borderColor: colors.faintBorder,
    backgroundColor: colors.accentWash,
  },
  count: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  divided: { borderLeftWidth: sizes.hairline, borderLeftColor: colors.border },
}));
