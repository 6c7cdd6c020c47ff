import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useReason } from '../../../api/useReason';
import { useAppSelector } from '../../../app/hooks';
import { selectAreMomentsMuted } from '../../../app/preferencesSlice';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsInView } from '../../../navigation/useIsInView';
import { OnDark } from '../../../theme/OnDark';
import { palettes } from '../../../theme/palettes';
import type { TopHandle } from '../../flow/useBackToTop';
import type { ListQuery } from '../../posts/list/useEntries';
import { useRoom } from '../stage/useRoom';
import { MomentPage } from './MomentPage';
import { Pager } from './Pager';
import { PlayerHeader } from './PlayerHeader';
import { PlayerSkeleton } from './PlayerSkeleton';
import { usePlace } from './usePlace';
import { usePlayerInsets } from './usePlayerInsets';

/** More are asked for when this few are left. */
const RUNWAY = 5;

interface Props {
  ref?: Ref<TopHandle>;
  ids: string[];
  query: ListQuery;
  startId?: string;
  /** In a feed, a Moment can be hidden. */
  isFeed?: boolean;
  onBack?(): void;
}

export function Player({ ref, ids, query, startId, isFeed, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reasonFor = useReason();
  const insets = usePlayerInsets();
  const isInView = useIsInView();
  const isMuted = useAppSelector(selectAreMomentsMuted);
  const [room, measure] = useRoom();
  const { currentData, error, hasNextPage, isFetching, refetch } = query;
  const { page, turnTo, rewind } = usePlace(ids, !isFetching, startId);

  useImperativeHandle(ref, () => ({
    scrollToTop: rewind,
    refresh: () => void refetch({ refetchCachedPages: false }).then(rewind),
  }));

  function turn(next: number): void {
    turnTo(next);
    if (hasNextPage && ids.length - next <= RUNWAY) query.fetchNextPage();
  }

  function whileEmpty(): ReactElement {
    if (error)
      return <ErrorState reason={reasonFor(error)} retrying={isFetching} onRetry={refetch} />;
    if (!currentData) return <PlayerSkeleton />;
    return (
      <EmptyState
        icon={Clapperboard}
        title={t('moments.empty.title')}
        message={t('moments.empty.own')}
        action={{
          label: t('moments.empty.action'),
          onPress: () => navigation.navigate('MomentCreator'),
        }}
      />
    );
  }

  return (
    <OnDark>
      <View onLayout={measure} style={styles.player}>
        {isInView && <StatusBar barStyle="light-content" />}
        {ids.length === 0 && <View style={[StyleSheet.absoluteFill, insets]}>{whileEmpty()}</View>}
        {ids.length > 0 && room && (
          <Pager
            ids={ids}
            page={page}
            height={room.height}
            onTurn={turn}
            renderPage={(id, offset) => (
              <MomentPage
                postId={id}
                isLoaded={isInView && offset >= 0}
                isCurrent={offset === 0}
                isMuted={isMuted}
                isInFeed={isFeed}
              />
            )}
          />
        )}
        <PlayerHeader hasMoments={ids.length > 0} onBack={onBack} />
      </View>
    </OnDark>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: palettes.dark.background },
});
