import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EntryGrid } from '../posts/list/EntryGrid';
import { useEntries } from '../posts/list/useEntries';
import { postsApi } from '../posts/postsApi';
import type { TabProps } from '../profile/PostsTab';
import { HighlightIds, HighlightTile } from './HighlightTile';
import { useStories } from './useStories';

export function HighlightsTab({ profile, isOwn, header }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = postsApi.useListUserPostsInfiniteQuery({ userId: profile.id, tab: 'highlights' });
  const { refetch } = query;
  const listed = useEntries(query).map(({ id }) => id);
  const ids = useStories(listed, ({ isHighlight }) => isHighlight).map(({ id }) => id);
  const create = {
    label: t('profile.tabs.highlights.create'),
    onPress: () => navigation.navigate('NewStory'),
  };

  // A follow reveals the highlights that are meant for followers.
  useEffect(() => void refetch(), [profile.isFollowing, refetch]);

  return (
    <HighlightIds value={ids}>
      <EntryGrid
        query={query}
        ids={ids}
        header={header}
        renderTile={(id) => <HighlightTile id={id} />}
        empty={
          <EmptyState
            icon={Sparkles}
            title={t('profile.tabs.highlights.emptyTitle')}
            message={t(`profile.tabs.highlights.${isOwn ? 'emptyOwn' : 'empty'}`, {
              name: profile.displayName,
            })}
            action={isOwn ? create : undefined}
          />
        }
      />
    </HighlightIds>
  );
}
