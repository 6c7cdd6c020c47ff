import type { Media } from '@meanwhile/contract';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/dates';
import { makeStyles } from '../../../theme/makeStyles';
import { palettes } from '../../../theme/palettes';
import { Photo } from '../../media/Photo';
import { aspectRatioOf } from '../../media/shape';
import type { Entry } from '../thread/timeline';
import { Stamp } from './Stamp';

const SHAPES = { tallest: 3 / 4, widest: 16 / 9 };

/** A photo or a video's poster, at its final size before it has loaded. */
export function Picture({ entry, media }: { entry: Entry; media: Media }): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.frame, { aspectRatio: aspectRatioOf(media, SHAPES) }]}
    >
      <Photo url={media.thumbnailUrl} placeholder={media.placeholder} />
      {media.kind === 'video' && entry.id ? (
        <View style={styles.play}>
          <Icon icon={Play} size="lg" tone="onAccent" />
        </View>
      ) : null}
      {media.durationSec ? (
        <Text variant="caption" tone="onAccent" style={[styles.pill, styles.length]}>
          {formatDuration(media.durationSec * 1000)}
        </Text>
      ) : null}
      {!entry.body && (
        <View style={[styles.pill, styles.stamp]}>
          <Stamp entry={entry} tone="onAccent" />
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => {
  const shade = { borderRadius: radius.pill, backgroundColor: palettes.dark.scrim };
  return {
    frame: { overflow: 'hidden', borderRadius: radius.row, backgroundColor: colors.glow },
    play: { ...shade, padding: spacing.md },
    pill: {
      ...shade,
      position: 'absolute',
      bottom: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
    },
    length: { left: spacing.sm },
    stamp: { right: spacing.sm },
  };
});
