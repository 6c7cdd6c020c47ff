import type { StickerId } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { stickerColors } from '../../../theme/momentColors';
import type { Drawing } from './stickers/drawing';
import { nature } from './stickers/nature';
import { things } from './stickers/things';

const drawings: Record<StickerId, Drawing> = { ...nature, ...things };

export function Sticker({ id, size }: { id: StickerId; size: number }): ReactElement {
  const { outline, color, details } = drawings[id];
  const { paper } = stickerColors;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} fill={paper} stroke={paper} strokeWidth={12} />
        <Path d={outline} fill={color} stroke={color} strokeWidth={4} />
        {details}
      </G>
    </Svg>
  );
}
