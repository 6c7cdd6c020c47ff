import type { Person, Profile } from '@meanwhile/contract';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../app/hooks';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { makeStyles } from '../../../theme/makeStyles';
import { peopleApi } from '../../people/peopleApi';
import { useFollow } from '../../people/useFollow';
import { selectMyId } from '../../session/sessionSlice';

const FRESH_SECONDS = 60;

/** The author's picture, which follows them. Your own Moments have none. */
export function FollowBadge({ person }: { person: Person }): ReactElement | null {
  const isMe = useAppSelector(selectMyId) === person.id;
  const { currentData: profile } = peopleApi.useGetProfileQuery(person.id, {
    skip: isMe,
    refetchOnMountOrArgChange: FRESH_SECONDS,
  });
  return profile ? <Badge profile={profile} /> : null;
}

function Badge({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isFollowing, toggle } = useFollow(profile);
  const name = profile.displayName;
  return (
    <Tappable
      aria-label={t(isFollowing ? 'people.followingName' : 'people.followName', { name })}
      onPress={toggle}
      style={styles.ring}
    >
      <Avatar name={name} url={profile.avatarUrl} />
      <View style={[styles.mark, isFollowing && styles.followed]}>
        <Icon icon={isFollowing ? Check : Plus} size="xs" tone="onAccent" />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  ring: {
    alignItems: 'center',
    borderWidth: spacing.xxs,
    borderRadius: radius.pill,
    borderColor: colors.text,
  },
  mark: {
    position: 'absolute',
    bottom: -spacing.sm,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  followed: { backgroundColor: colors.raised },
}));
