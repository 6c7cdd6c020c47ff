import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../api/failure';
import { useReason } from '../../api/useReason';
import { Notice } from '../../components/Notice';
import { SheetRow } from '../../components/SheetRow';
import { Skeleton } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
import { peopleApi } from './peopleApi';
import { useRelation } from './useRelation';

interface Props {
  userId: string;
  onFailure(reason: string): void;
}

/** Follow and close friend, as rows of a sheet. */
export function RelationRows({ userId: id, onFailure }: Props): ReactElement | null {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const { data: profile, error, refetch } = peopleApi.useGetProfileQuery(id);
  const { change, isPending } = useRelation(onFailure);

  if (failedWith(error, 'not_found')) return null;
  if (!profile) {
    return error ? (
      <Notice
        tone="danger"
        message={reasonFor(error)}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    ) : (
      <>
        <Skeleton height={sizes.sheetRow} radius="row" />
        <Skeleton height={sizes.sheetRow} radius="row" />
      </>
    );
  }

  const { followsYou, isCloseFriend, isFollowing } = profile;
  return (
    <>
      <SheetRow
        icon={isFollowing ? UserMinus : UserPlus}
        title={t(isFollowing ? 'people.unfollow' : 'people.follow')}
        subtitle={followsYou ? t('people.followsYou') : undefined}
        disabled={isPending}
        onPress={() => change({ id, relation: 'isFollowing', isOn: !isFollowing })}
      />
      <SheetRow
        icon={isCloseFriend ? StarOff : Star}
        title={t(isCloseFriend ? 'people.removeCloseFriend' : 'people.addCloseFriend')}
        subtitle={t('people.closeFriendHint')}
        disabled={isPending}
        onPress={() => change({ id, relation: 'isCloseFriend', isOn: !isCloseFriend })}
      />
    </>
  );
}
