import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { CountPill } from './CountPill';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  name: string;
  options: BottomTabNavigationOptions;
  focused: boolean;
  onPress(): void;
}

export function TabBarItem({ name, options, focused, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const { tabBarIcon, tabBarLabel, tabBarBadge, tabBarAccessibilityLabel, title = name } = options;
  const label = typeof tabBarLabel === 'string' ? tabBarLabel : title;
  const waiting = Number(tabBarBadge ?? 0);
  const spoken = waiting ? t('common.tabWithBadge', { label, waiting }) : label;

  return (
    <Tappable
      role="tab"
      aria-label={tabBarAccessibilityLabel ?? spoken}
      aria-selected={focused}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, focused && styles.focused]}>
        {tabBarIcon?.({
          focused,
          color: focused ? colors.onAccent : colors.muted,
          size: sizes.icon.md,
        })}
        {waiting > 0 && (
          <View style={styles.badge}>
            <View style={styles.badgeRim}>
              <CountPill small count={waiting} />
            </View>
          </View>
        )}
      </View>
      <Text
        variant="tag"
        tone={focused ? 'default' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  // Sized from its label, so that the longest still fits on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  focused: { backgroundColor: colors.accent },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    width: sizes.touch,
    alignItems: 'flex-start',
  },
  badgeRim: {
    left: '60%',
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.floating,
  },
}));
