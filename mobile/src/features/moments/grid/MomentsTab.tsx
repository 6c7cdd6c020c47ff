import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { EntryGrid } from '../../posts/list/EntryGrid';
import { useEntries } from '../../posts/list/useEntries';
import { postsApi } from '../../posts/postsApi';
import type { TabProps } from '../../profile/PostsTab';
import { MomentTile } from './MomentTile';

export function MomentsTab({ profile, isOwn, header }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = postsApi.useListUserPostsInfiniteQuery({ userId: profile.id, tab: 'moments' });
  const { refetch } = query;
  const ids = useEntries(query).map(({ id }) => id);
  const create = {
    label: t('moments.empty.action'),
    onPress: () => navigation.navigate('MomentCreator'),
  };

  // A follow reveals the Moments that are meant for followers.
  useEffect(() => void refetch(), [profile.isFollowing, refetch]);

  return (
    <EntryGrid
      query={query}
      ids={ids}
      renderTile={(id) => <MomentTile postId={id} />}
      header={header}
      empty={
        <EmptyState
          icon={Clapperboard}
          title={t('moments.empty.title')}
          message={t(isOwn ? 'moments.empty.own' : 'moments.empty.other', {
            name: profile.displayName,
          })}
          action={isOwn ? create : undefined}
        />
      }
    />
  );
}
