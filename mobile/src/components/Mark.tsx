import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

/** Two linked rings: a person and their Digital Self. */
export function Mark({ size = 32 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" fill="none" strokeWidth={2.2}>
      <Circle cx={8.5} cy={12} r={6.3} stroke={colors.accentText} />
      <Circle cx={15.5} cy={12} r={6.3} stroke={colors.self} />
      <Path d="M8.5 5.7a6.3 6.3 0 0 1 6.3 6.3" stroke={colors.accentText} strokeLinecap="round" />
    </Svg>
  );
}
