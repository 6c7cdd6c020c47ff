import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import type { PickedMedia } from '../../../device/files';
import { makeStyles } from '../../../theme/makeStyles';
import { Photo } from '../../media/Photo';
import { TALL_SHAPE } from '../../media/TallFrame';
import { Video } from '../../media/Video';
import { fitOf } from '../fitOf';

/** Any wider, and the story's options would be pushed off the screen. */
const MAX_WIDTH = 144;

interface Props {
  file: PickedMedia;
  onRetake(): void;
}

export function StoryPreview({ file, onRetake }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isLoaded, setLoaded] = useState(false);
  const shown = { url: file.uri, fit: fitOf(file) };
  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={t('stories.creator.preview')}
        style={StyleSheet.absoluteFill}
      >
        {file.kind === 'video' ? (
          <Video {...shown} muted repeat paused={!isLoaded} onLoad={() => setLoaded(true)} />
        ) : (
          <Photo {...shown} />
        )}
      </View>
      <Button
        compact
        variant="secondary"
        icon={Camera}
        label={t('stories.creator.retake')}
        onPress={onRetake}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '46%',
    maxWidth: MAX_WIDTH,
    aspectRatio: TALL_SHAPE,
    paddingBottom: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
