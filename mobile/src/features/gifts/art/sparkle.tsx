import { Path } from 'react-native-svg';
import { giftColors } from '../../../theme/giftColors';
import type { Part } from './drawing';

const twinkles = { early: [1, 0.2, 1.3, 0.6, 1], late: [0.8, 1.3, 0.2, 1.2, 0.8] };

export function sparkle(x: number, y: number, reach: number, beat: keyof typeof twinkles): Part {
  const via = `Q${x} ${y}`;
  const outline = `M${x} ${y - reach}${via} ${x + reach} ${y}${via} ${x} ${y + reach}${via} ${x - reach} ${y}${via} ${x} ${y - reach}`;
  const fill = beat === 'early' ? giftColors.gold : giftColors.violet;
  return { shape: <Path d={outline} fill={fill} />, pivot: [x, y], scale: twinkles[beat] };
}
