import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';

const DOT = 6;

interface Props {
  page: number;
  total: number;
  isVideo: boolean;
}

export function CarouselMarks({ page, total, isVideo }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.marks}>
      {total > 1 && (
        <>
          <View style={[styles.pill, styles.counter]}>
            <Text variant="tag">{t('posts.media.counter', { place: page + 1, total })}</Text>
          </View>
          <Row gap="xs" style={[styles.pill, styles.dots]}>
            {Array.from({ length: total }, (_, index) => (
              <View key={index} style={[styles.dot, index === page && styles.current]} />
            ))}
          </Row>
        </>
      )}
      {isVideo && (
        <View style={[styles.pill, styles.muted]}>
          <Icon icon={VolumeX} size="sm" />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  marks: {
    position: 'absolute',
    inset: spacing.md,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  counter: { alignSelf: 'flex-end' },
  dots: { alignSelf: 'center', paddingHorizontal: DOT },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    opacity: 0.5,
  },
  current: { width: DOT * 3, opacity: 1 },
  muted: { position: 'absolute', top: 0, left: 0 },
}));
