import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconSize } from '../theme/tokens';
import { toneColors, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** A Lucide icon, or `MarkIcon`. */
export type Glyph = ComponentType<GlyphProps>;

interface Props {
  icon: Glyph;
  size?: IconSize;
  tone?: Tone;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({
  icon: Shape,
  size = 'md',
  tone = 'default',
}: Props): ReactElement {
  const { colors, sizes } = useTheme();
  return (
    <View aria-hidden>
      <Shape
        size={sizes.icon[size]}
        color={colors[toneColors[tone]]}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
});
