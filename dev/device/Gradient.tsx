import type { GradientProps } from '@meanwhile/mobile/src/device/views';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

export function Gradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  children,
}: GradientProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const fill = { backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})` };
  return <View style={[style, fill as ViewStyle]}>{children}</View>;
}
