import { limits } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../theme/tokens';
import { Text } from './Text';

const DIAMETER = 22;
const SMALL_DIAMETER = 18;

interface Props {
  count: number;
  /** For the corner of an icon. */
  small?: boolean;
}

/** Draws nothing for zero. */
export function CountPill({ count, small }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.pill, small && styles.small]}>
      <Text variant="tag" tone="onAccent" maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {count > limits.countedUnread
          ? t('common.countOverflow', { limit: limits.countedUnread })
          : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  pill: {
    minWidth: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  small: { minWidth: SMALL_DIAMETER, minHeight: SMALL_DIAMETER, paddingHorizontal: spacing.xs },
}));
