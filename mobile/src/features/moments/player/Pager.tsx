import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../../components/IconButton';
import { useDevice } from '../../../device/DeviceContext';
import { makeStyles } from '../../../theme/makeStyles';
import { useIsNarrow } from '../../../theme/useIsNarrow';
import { usePager } from './usePager';
import { usePlayerInsets } from './usePlayerInsets';

interface Props {
  ids: string[];
  page: number;
  height: number;
  /** `offset` is -1 for the page above, 0 for the one in view and 1 for the one below. */
  renderPage(id: string, offset: number): ReactElement;
  onTurn(page: number): void;
}

/** Only the page in view and its two neighbours are mounted. */
export function Pager({ ids, page, height, renderPage, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MousePaging } = useDevice();
  const { top } = usePlayerInsets();
  const isNarrow = useIsNarrow();
  const { drag, movement, turnBy } = usePager({ page, count: ids.length, height, onTurn });
  const first = Math.max(page - 1, 0);

  const pages = (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.strip, { height: ids.length * height }, movement]}>
          {ids.slice(first, page + 2).map((id, place) => (
            <View
              key={id}
              aria-hidden={first + place !== page}
              style={[styles.strip, { top: (first + place) * height, height }]}
            >
              {renderPage(id, first + place - page)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      {MousePaging ? <MousePaging onTurn={turnBy}>{pages}</MousePaging> : pages}
      {ids.length > 1 && (
        <View style={[styles.steps, isNarrow ? styles.atLeft : styles.atRight, { top }]}>
          <IconButton
            icon={ChevronUp}
            variant="ghost"
            tone="default"
            label={t('moments.previous')}
            disabled={page === 0}
            onPress={() => turnBy(-1)}
          />
          <IconButton
            icon={ChevronDown}
            variant="ghost"
            tone="default"
            label={t('moments.next')}
            disabled={page === ids.length - 1}
            onPress={() => turnBy(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  window: { flex: 1, overflow: 'hidden' },
  strip: { position: 'absolute', left: 0, right: 0 },
  steps: {
    position: 'absolute',
    marginTop: sizes.header,
    gap: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  atRight: { right: spacing.gutter, flexDirection: 'row' },
  // The smallest phones are short too: the rail reaches the header, and a row would cover the clip.
  atLeft: { left: spacing.gutter },
}));
