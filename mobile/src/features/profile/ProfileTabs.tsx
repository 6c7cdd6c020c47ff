import type { FullProfile } from '@meanwhile/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { useBottomInset } from '../../components/useTabBarInset';
import { makeStyles } from '../../theme/makeStyles';
import { MomentTile } from '../moments/grid/MomentTile';
import { EntryList, type ListHandle, type Rows } from '../posts/list/EntryList';
import { useEntries } from '../posts/list/useEntries';
import { cardRows } from '../posts/PostList';
import { postsApi, type ProfileTab } from '../posts/postsApi';
import type { Entry } from '../posts/state/readPosts';
import { HighlightIds, HighlightTile } from '../stories/HighlightTile';
import { EmptyTab } from './EmptyTab';
import { OwnHeader } from './OwnHeader';
import { tileRows } from './tileRows';
import { VisitorHeader } from './VisitorHeader';

const rowsOf: Record<ProfileTab, (entries: Entry[]) => Rows> = {
  posts: cardRows,
  moments: (entries) => tileRows(entries, MomentTile),
  highlights: (entries) => tileRows(entries, HighlightTile),
};
const tabNames = Object.keys(rowsOf) as ProfileTab[];

/** One list whose rows change with the tab, so that it stays where it was scrolled to. */
export function ProfileTabs({
  profile,
  isOwn,
}: {
  profile: FullProfile;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tab, setTab] = useState<ProfileTab>('posts');
  const list = useRef<ListHandle>(null);
  const bottomInset = useBottomInset();
  const query = postsApi.useListUserPostsInfiniteQuery({ userId: profile.id, tab });
  const { refetch } = query;
  const entries = useEntries(query, (post) => tab !== 'highlights' || post.isHighlight);
  const options = tabNames.map((value) => ({ value, label: t(`profile.tabs.${value}.title`) }));

  // A follow reveals what is meant for followers, and another count means other posts.
  useEffect(() => void refetch(), [profile.isFollowing, profile.counts.posts, refetch]);

  function choose(next: ProfileTab): void {
    list.current?.holdPlace();
    setTab(next);
  }

  return (
    <HighlightIds value={entries.map(({ id }) => id)}>
      <OfflineNotice style={styles.notice} />
      <EntryList
        ref={list}
        query={query}
        {...rowsOf[tab](entries)}
        empty={
          entries.length ? undefined : (
            <EmptyTab tab={tab} name={profile.displayName} isOwn={isOwn} />
          )
        }
        bottomInset={bottomInset}
        header={
          <Stack gutter gap="md" style={styles.header}>
            {isOwn ? <OwnHeader profile={profile} /> : <VisitorHeader profile={profile} />}

            <Segmented<ProfileTab>
              label={t('profile.tabs.label')}
              options={options}
              value={tab}
              onChange={choose}
            />
          </Stack>
        }
      />
    </HighlightIds>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  header: { paddingBottom: spacing.md },
}));
