import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Mark } from './Mark';

const MARK_SCALE = 0.68;

export function GlowingMark({ size = 84 }: { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Mark size={size * MARK_SCALE} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  disc: {
    alignSelf: 'center',
    // Room for the halo, which the top of a scroll view would cut off.
    marginTop: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.floating,
    boxShadow: `0px 0px 28px ${colors.halo}`,
  },
}));
