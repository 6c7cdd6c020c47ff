import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { useTheme } from '../theme/useTheme';
import { Glow } from './Glow';

interface Props {
  /** Lets the content run under the home bar. A tab always does: see `useTabBarInset`. */
  bleedBottom?: boolean;
  children: ReactNode;
}

/** The ground of every screen, clear of the notch and the home bar. It adds no gutters. */
export function Screen({ bleedBottom, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bleedBottom || isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={styles.sky}>
        <Glow color={colors.glow} style={styles.glow} />
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 340,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  glow: { top: '-100%', left: '-25%', width: '220%', height: '200%' },
}));
