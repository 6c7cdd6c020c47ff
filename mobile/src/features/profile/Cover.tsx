import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MarkIcon } from '../../components/MarkIcon';
import { tintFor } from '../../components/tintFor';
import { useDevice } from '../../device/DeviceContext';
import { makeStyles } from '../../theme/makeStyles';
import { useTheme } from '../../theme/useTheme';

const RING_STROKE = 0.7;

/** Indigo that fades into the person's own tint, under the app's two rings. */
export function Cover({ handle }: { handle: string }): ReactElement {
  const styles = useStyles();
  const { Gradient } = useDevice();
  const { colors, sizes } = useTheme();
  return (
    <Gradient
      colors={[colors.accent, tintFor(handle, colors.avatarTints) ?? colors.accentText]}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.cover}
    >
      <View aria-hidden style={styles.rings}>
        <MarkIcon size={sizes.cover * 2} color={colors.onAccent} strokeWidth={RING_STROKE} />
      </View>
    </Gradient>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  cover: { height: sizes.cover, overflow: 'hidden' },
  rings: { position: 'absolute', top: -spacing.xl, right: -spacing.lg, opacity: 0.28 },
}));
