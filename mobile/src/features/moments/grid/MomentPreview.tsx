import type { Post } from '@meanwhile/contract';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { palettes } from '../../../theme/palettes';
import { spacing } from '../../../theme/tokens';
import { SilentClip } from '../../posts/card/Slide';
import { Backdrop } from '../player/Backdrop';
import { TrackName } from '../player/TrackName';
import { MomentStage } from '../stage/MomentStage';
import { MomentLink } from './MomentLink';

/** A Moment on a post's card: whole, with its edits, and silent. */
export function MomentPreview({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const [clip] = post.media;
  return (
    <MomentLink post={post} style={styles.frame}>
      <Backdrop post={post} />
      <View style={styles.shade} />
      <MomentStage post={post}>
        {clip && <SilentClip key={clip.url} postId={post.id} media={clip} />}
      </MomentStage>
      <Row gap="sm" justify="space-between" style={styles.marks}>
        <Tag tone="default" icon={Clapperboard} label={t('moments.one')} />
        {post.musicTrackId && <TrackName trackId={post.musicTrackId} />}
      </Row>
    </MomentLink>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 3 / 4 },
  // Without it, the blurred sides look like a fault in the clip.
  shade: { position: 'absolute', inset: 0, backgroundColor: palettes.dark.scrim },
  marks: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
});
