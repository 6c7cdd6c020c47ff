import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../components/Tag';
import { formatDuration } from '../../../i18n/dates';
import { spacing } from '../../../theme/tokens';
import { usePost } from '../../posts/usePost';
import { STAGE_RATIO } from '../stage/geometry';
import { MomentStage } from '../stage/MomentStage';
import { MomentLink } from './MomentLink';

export function MomentTile({ postId }: { postId?: string }): ReactElement {
  const { t } = useTranslation();
  const post = usePost(postId);
  if (!post) return <View style={styles.tile} />;
  return (
    <MomentLink post={post} style={styles.tile}>
      <MomentStage post={post} />
      <View style={styles.mark}>
        {post.isBlurred ? (
          <Tag tone="warning" icon={EyeOff} label={t('posts.adultsOnly')} />
        ) : (
          <Tag
            tone="default"
            icon={Play}
            label={formatDuration((post.media[0]?.durationSec ?? 0) * 1000)}
          />
        )}
      </View>
    </MomentLink>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: STAGE_RATIO },
  mark: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
