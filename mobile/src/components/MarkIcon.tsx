import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { sizes } from '../theme/tokens';
import type { GlyphProps } from './Icon';

/** The mark in one colour, for wherever a Lucide icon goes. */
export function MarkIcon({
  size = sizes.icon.lg,
  color = 'currentColor',
  strokeWidth = sizes.iconStroke,
}: GlyphProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
    >
      <Circle cx={8.3} cy={12} r={6.8} />
      <Circle cx={15.7} cy={12} r={6.8} />
    </Svg>
  );
}
