import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { MINUTE_MS } from '../../i18n/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsInView } from '../../navigation/useIsInView';
import { sizes, spacing } from '../../theme/tokens';
import { useMe } from '../session/useMe';
import { storiesApi } from './storiesApi';
import { StoryRing } from './StoryRing';
import { useRings, type Ring } from './useRings';

const SKELETONS = 4;

export function RingRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const isOnline = useIsOnline();
  const query = storiesApi.useListStoriesInfiniteQuery(undefined, {
    pollingInterval: useIsInView() ? MINUTE_MS : 0,
  });
  const found = useRings(query);
  const mine = found.find(({ author }) => author.id === me.id);
  const others = found.filter((ring) => ring !== mine);

  function draw(ring: Ring): ReactElement {
    const { author, storyIds, firstUnseenId } = ring;
    const name = author.displayName;
    const yours = ring === mine ? t('stories.row.yours') : undefined;
    return (
      <StoryRing
        label={yours ?? t(firstUnseenId ? 'stories.row.unseen' : 'stories.row.seen', { name })}
        caption={yours ?? name.replace(/\s.*/, '')}
        person={author}
        isUnseen={Boolean(firstUnseenId)}
        onPress={() =>
          navigation.navigate('Stories', {
            reels: yours ? [storyIds] : others.map((other) => other.storyIds),
            startId: firstUnseenId ?? storyIds[0],
          })
        }
      />
    );
  }

  function footer(): ReactElement | null {
    if (query.isLoading || query.isFetchingNextPage) {
      return (
        <Row gap="sm">
          {Array.from({ length: SKELETONS }, (_, index) => (
            <Skeleton key={index} width={sizes.storyRing} height={sizes.storyRing} radius="pill" />
          ))}
        </Row>
      );
    }
    if (!query.error || !isOnline) return null;
    return (
      <StoryRing
        icon={RotateCw}
        label={t('stories.row.retry')}
        caption={t('common.tryAgain')}
        onPress={query.refetch}
      />
    );
  }

  const adder = (
    <StoryRing
      icon={Plus}
      person={mine ? undefined : me}
      label={t('stories.row.add')}
      caption={t(mine ? 'stories.row.addShort' : 'stories.row.yours')}
      onPress={() => navigation.navigate('NewStory')}
    />
  );

  if (query.currentData && !query.error && !found.length) {
    return (
      <Row gap="lg" role="group" aria-label={t('stories.row.label')} style={styles.row}>
        {adder}
        <Text variant="small" tone="muted" style={styles.hint}>
          {t('stories.row.empty')}
        </Text>
      </Row>
    );
  }
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('stories.row.label')}
      showsHorizontalScrollIndicator={false}
      data={mine ? [mine, ...others] : others}
      keyExtractor={({ author }) => author.id}
      renderItem={({ item }) => draw(item)}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={adder}
      ListFooterComponent={footer()}
      contentContainerStyle={[styles.row, styles.rings]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  rings: { gap: spacing.sm },
  // Level with the ring, above its caption.
  hint: { flex: 1, paddingBottom: spacing.lg },
});
