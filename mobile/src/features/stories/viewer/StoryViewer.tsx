import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { DarkScreen } from '../../camera/DarkScreen';
import { findPlace, type Reels } from '../reels';
import { useStories } from '../useStories';
import { StoryPage } from './StoryPage';
import type { Move } from './useStoryGestures';

export function StoryViewer({ reels, startId }: { reels: Reels; startId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [wanted, setWanted] = useState<{ id: string; turn: number; by?: Move }>({
    id: startId,
    turn: 0,
  });
  const [isPaused, setPaused] = useState(false);
  const stories = useStories(reels.flat());
  const place = findPlace(
    reels,
    wanted.id,
    stories.map(({ id }) => id),
  );
  const story = stories.find(({ id }) => id === place?.id);

  /** Going back from the very first story plays it again, and going on from the last closes. */
  function move(by: Move): void {
    const isBack = by === 'previous' || by === 'previousPerson';
    const id = by !== 'close' && (place?.[by] ?? (isBack && place?.id));
    if (id) setWanted({ id, by, turn: wanted.turn + 1 });
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <DarkScreen>
      {story && place ? (
        <StoryPage
          key={`${story.id} ${wanted.turn}`}
          story={story}
          place={place}
          reachedBy={wanted.by}
          isPaused={isPaused}
          onPause={setPaused}
          onMove={move}
        />
      ) : (
        <EmptyState
          icon={Hourglass}
          title={t('stories.viewer.goneTitle')}
          message={t('stories.viewer.goneMessage')}
          action={{ label: t('common.close'), onPress: () => move('close') }}
        />
      )}
    </DarkScreen>
  );
}
