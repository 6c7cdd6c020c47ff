import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Glyph } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { FIXED_SHAPE_FONT_SCALE } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface Props {
  icon: Glyph;
  label: string;
  fill?: 'track' | 'accent' | 'hangUp';
  /** Makes it a switch. */
  isOn?: boolean;
  isLarge?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function RoundControl({
  icon: Shape,
  label,
  fill = 'track',
  isOn,
  isLarge,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const diameter = isLarge ? sizes.call.largeControl : sizes.call.control;
  const disc = { width: diameter, height: diameter, backgroundColor: colors[isOn ? 'text' : fill] };
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View aria-hidden style={[styles.disc, disc]}>
        <Shape
          size={sizes.icon[isLarge ? 'xl' : 'lg']}
          color={isOn ? colors.background : colors.onAccent}
          strokeWidth={sizes.iconStroke}
        />
      </View>
      <Text
        variant={isLarge ? 'label' : 'caption'}
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  control: { flex: 1, alignItems: 'center', gap: spacing.sm },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
}));
