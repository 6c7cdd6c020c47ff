import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { useBottomInset } from '../../../components/useTabBarInset';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { EntryList } from '../../posts/list/EntryList';
import { useEntries } from '../../posts/list/useEntries';
import { postsApi } from '../../posts/postsApi';
import type { Entry } from '../../posts/state/readPosts';
import type { TabProps } from '../../profile/PostsTab';
import { STAGE_RATIO } from '../stage/geometry';
import { MomentTile } from './MomentTile';

const columns = [0, 1, 2];

/** A row's id is those of its Moments, so that it is drawn again when one of them comes or goes. */
function inRows(entries: Entry[]): Entry[] {
  const ids = entries.map(({ id }) => id);
  return Array.from({ length: Math.ceil(ids.length / columns.length) }, (_, row) => ({
    id: ids.slice(row * columns.length, (row + 1) * columns.length).join(),
  }));
}

function renderRow({ id }: Entry): ReactElement {
  const ids = id.split(',');
  return (
    <Row gap="md">
      {columns.map((column) => (
        <MomentTile key={column} postId={ids[column]} />
      ))}
    </Row>
  );
}

export function MomentsTab({ profile, isOwn, header }: TabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const query = postsApi.useListUserPostsInfiniteQuery({ userId: profile.id, tab: 'moments' });
  const { refetch } = query;
  const entries = useEntries(query);
  const rows = useMemo(() => inRows(entries), [entries]);
  const create = {
    label: t('moments.empty.action'),
    onPress: () => navigation.navigate('MomentCreator'),
  };

  // A follow reveals the Moments that are meant for followers.
  useEffect(() => void refetch(), [profile.isFollowing, refetch]);

  return (
    <EntryList
      query={query}
      entries={rows}
      renderEntry={renderRow}
      header={header}
      bottomInset={bottomInset}
      skeleton={
        <Row role="progressbar" aria-label={t('common.loading')} gap="md" gutter>
          {columns.map((column) => (
            <Skeleton key={column} radius="row" style={styles.skeleton} />
          ))}
        </Row>
      }
      empty={
        rows.length ? undefined : (
          <EmptyState
            icon={Clapperboard}
            title={t('moments.empty.title')}
            message={t(isOwn ? 'moments.empty.own' : 'moments.empty.other', {
              name: profile.displayName,
            })}
            action={isOwn ? create : undefined}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, height: 'auto', aspectRatio: STAGE_RATIO },
});
