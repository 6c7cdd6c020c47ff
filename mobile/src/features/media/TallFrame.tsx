import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from '../../components/Stack';
import { makeStyles } from '../../theme/makeStyles';

export const TALL_SHAPE = 9 / 16;

/** The largest 9:16 box that fits the room its siblings leave. */
export function TallFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <Stack
      grow
      align="center"
      justify="center"
      // A screen that another covers may measure nothing.
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth((known) => Math.min(layout.width, layout.height * TALL_SHAPE) || known)
      }
    >
      {width > 0 && <View style={[styles.frame, { width }]}>{children}</View>}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    position: 'absolute',
    aspectRatio: TALL_SHAPE,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
