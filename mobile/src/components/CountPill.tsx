import { limits } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../theme/tokens';
import { Text } from './Text';

const DIAMETER = 22;

/** Draws nothing for zero. */
export function CountPill({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.pill}>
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
}));
