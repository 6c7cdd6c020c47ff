import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../../../theme/tokens';

interface Props {
  label: string;
  isChosen: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A named thumbnail in a `Tray`. */
export function Choice({ label, isChosen, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.choice}
    >
      <View style={[styles.ring, isChosen && styles.chosen]}>
        <View style={styles.thumbnail}>{children}</View>
      </View>
      <Text
        variant="tag"
        tone={isChosen ? 'default' : 'muted'}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  choice: { alignItems: 'center', gap: spacing.xs },
  ring: {
    padding: spacing.xxs,
    borderWidth: spacing.xxs,
    borderRadius: radius.sm + spacing.xs,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accentText },
  thumbnail: {
    width: sizes.avatar.lg,
    height: sizes.avatar.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
}));
