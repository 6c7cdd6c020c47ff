import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { stickerColors } from '../../../../theme/momentColors';

const { blush, ink } = stickerColors;

export function Face({
  x,
  y,
  isAsleep,
}: {
  x: number;
  y: number;
  isAsleep?: boolean;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cx={-13} cy={5} r={3.4} fill={blush} />
      <Circle cx={13} cy={5} r={3.4} fill={blush} />
      {isAsleep ? (
        <Path d="M-11 -2q3 3 6 0M5 -2q3 3 6 0" stroke={ink} strokeWidth={2.2} />
      ) : (
        <Path d="M-8 -2v2M8 -2v2" stroke={ink} strokeWidth={4.6} />
      )}
      <Path d="M-4 5q4 5 8 0" stroke={ink} strokeWidth={2.2} />
    </G>
  );
}
