import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { formatDate, MINUTE_MS } from '../../i18n/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { makeStyles } from '../../theme/makeStyles';
import { OnDark } from '../../theme/OnDark';
import { Photo } from '../media/Photo';
import { usePost } from '../posts/usePost';

/** All of a profile's highlights. It is a context because a list keeps the rows that it has drawn. */
export const HighlightIds = createContext<string[]>([]);

export function HighlightTile({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const reel = useContext(HighlightIds);
  const now = useNow(MINUTE_MS);
  const story = usePost(postId);
  if (!story) return null;
  const [media] = story.media;
  const date = formatDate(story.createdAt, now);

  return (
    <Tappable
      aria-label={t('profile.tabs.highlights.open', { date, text: story.text })}
      onPress={() => navigation.push('Stories', { reels: [reel], startId: postId })}
      style={styles.tile}
    >
      <OnDark>
        <Photo url={media?.thumbnailUrl ?? null} placeholder={media?.placeholder} />
        <Tag
          tone={story.isBlurred ? 'warning' : 'default'}
          label={story.isBlurred ? t('posts.adultsOnly') : date}
        />
      </OnDark>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: colors.raised,
  },
}));
