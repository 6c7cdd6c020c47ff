import type { Profile } from '@meanwhile/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../api/failure';
import { useReason } from '../../api/useReason';
import { Notice } from '../../components/Notice';
import { SheetRow } from '../../components/SheetRow';
import { SummarySkeleton } from '../../components/SummarySkeleton';
import type { Wording } from '../../i18n/useWording';
import { CloseFriendRow } from './CloseFriendRow';
import { peopleApi } from './peopleApi';
import { useFollow } from './useFollow';

interface Props {
  userId: string;
  onFailure(reason: Wording): void;
}

/** Follow and close friend, as rows of a sheet. */
export function RelationRows({ userId: id, onFailure }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { data: profile, error, refetch } = peopleApi.useGetProfileQuery(id);

  if (failedWith(error, 'not_found')) return null;
  if (!profile) {
    return error ? (
      <Notice
        tone="danger"
        message={reasonFor(error)}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    ) : (
      <SummarySkeleton rows={2} />
    );
  }

  return (
    <>
      <FollowRow profile={profile} />
      <CloseFriendRow profile={profile} onFailure={onFailure} />
    </>
  );
}

function FollowRow({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { isFollowing, toggle } = useFollow(profile);
  return (
    <SheetRow
      icon={isFollowing ? UserMinus : UserPlus}
      title={t(isFollowing ? 'people.unfollow' : 'people.follow')}
      subtitle={profile.followsYou ? t('people.followsYou') : undefined}
      onPress={toggle}
    />
  );
}
