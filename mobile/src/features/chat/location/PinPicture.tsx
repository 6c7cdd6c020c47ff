import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Glow } from '../../../components/Glow';
import { IconDisc } from '../../../components/IconDisc';
import { Stack } from '../../../components/Stack';
import { makeStyles } from '../../../theme/makeStyles';
import { useTheme } from '../../../theme/useTheme';

const HEIGHT = 124;
const GRATICULE =
  'M-200-30Q0-58 200-30M-200 14Q0-14 200 14M-200 58Q0 30 200 58M0-62V62' +
  'M-48-62Q-56 0-60 62M48-62Q56 0 60 62M-96-62Q-112 0-120 62M96-62Q112 0 120 62' +
  'M-144-62Q-168 0-180 62M144-62Q168 0 180 62';

/** A pin on the lines of a globe. It draws no streets, which would be taken for real ones. */
export function PinPicture(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack aria-hidden align="center" justify="center" style={styles.picture}>
      <Glow color={colors.halo} style={styles.glow} />
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="-200 -62 400 124"
          preserveAspectRatio="xMidYMid slice"
        >
          <Path d={GRATICULE} fill="none" stroke={colors.border} />
          <Circle r={48} fill={colors.faintBorder} stroke={colors.border} />
          <Circle r={33} fill={colors.border} stroke={colors.halo} />
        </Svg>
      </View>
      <IconDisc icon={MapPin} tone="onAccent" />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  picture: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.row,
    backgroundColor: colors.glow,
  },
  glow: { width: HEIGHT * 2, height: HEIGHT * 2 },
}));
