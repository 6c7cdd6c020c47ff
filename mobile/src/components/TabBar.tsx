import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/useTheme';
import { TabBarItem } from './TabBarItem';
import { useTabBarInset, useTabBarLift } from './useTabBarInset';

/** Render it as an element, since it uses hooks: `tabBar={(props) => <TabBar {...props} />}`. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = useDevice();
  const height = useTabBarInset();
  const bottom = useTabBarLift();
  return (
    <>
      <Gradient
        colors={[colors.clear, colors.background, colors.background]}
        style={[styles.fade, { height }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map(({ key, name, params }, index) => {
          const focused = index === state.index;
          const open = (): void => {
            const press = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!focused && !press.defaultPrevented) navigation.navigate(name, params);
          };
          return (
            <TabBarItem
              key={key}
              name={name}
              options={descriptors[key]?.options ?? {}}
              focused={focused}
              onPress={open}
            />
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, floatingShadow, radius, sizes, spacing }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tabBar,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.floating,
    boxShadow: floatingShadow,
  },
}));
