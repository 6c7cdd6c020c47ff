import type { Profile } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useFollow } from './useFollow';

export function FollowButton({
  profile,
  grow,
}: {
  profile: Profile;
  grow?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { isFollowing, toggle } = useFollow(profile);
  const name = profile.displayName;
  return (
    <Button
      compact
      grow={grow}
      variant={isFollowing ? 'secondary' : 'primary'}
      label={t(isFollowing ? 'people.following' : 'people.follow')}
      aria-label={t(isFollowing ? 'people.followingName' : 'people.followName', { name })}
      onPress={toggle}
    />
  );
}
