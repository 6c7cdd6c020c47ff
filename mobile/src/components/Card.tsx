import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { makeStyles } from '../theme/makeStyles';
import { spacing, type Space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Tappable } from './Tappable';

interface Props extends ViewProps {
  /** `self` is mint, and is for the Digital Self alone. */
  tone?: 'plain' | 'self';
  selected?: boolean;
  /** The tighter shape of a row in a list. */
  compact?: boolean;
  gap?: Space;
  /** Makes the whole card one control, which must then hold no other. */
  onPress?(): void;
  onLongPress?(): void;
}

export function Card({
  tone = 'plain',
  selected,
  compact,
  gap,
  onPress,
  onLongPress,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const frame = [
    styles.card,
    compact && styles.compact,
    selected && styles.selected,
    tone === 'self' && styles.self,
    gap && { gap: spacing[gap] },
    style,
  ];
  const content = (
    <>
      {tone === 'self' && <MintWash />}
      {children}
    </>
  );

  return onPress ? (
    <Tappable {...rest} onPress={() => onPress()} onLongPress={onLongPress} style={frame}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={frame}>
      {content}
    </View>
  );
}

function MintWash(): ReactElement {
  const { Gradient } = useDevice();
  const { colors } = useTheme();
  return (
    <Gradient
      colors={[colors.selfWash, colors.card]}
      start={{ x: 0.15, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, sizes }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: { padding: spacing.md, borderRadius: radius.row },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentWash },
  self: { borderColor: colors.selfBorder, overflow: 'hidden' },
}));
