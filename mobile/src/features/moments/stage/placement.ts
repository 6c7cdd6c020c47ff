import type { Overlay } from '@meanwhile/contract';
import { StyleSheet, type ViewStyle } from 'react-native';
import { REFERENCE, type Size } from './geometry';

export type Placement = Pick<Overlay, 'x' | 'y' | 'scale' | 'rotation'>;

/** Holds an `OverlayArt` in the middle of the stage, from where `placedAt` moves it. */
export const { overlayFrame } = StyleSheet.create({
  overlayFrame: {
    ...REFERENCE,
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -REFERENCE.height / 2,
    marginLeft: -REFERENCE.width / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

export function placedAt(
  { x, y, scale, rotation }: Placement,
  stage: Size,
): Pick<ViewStyle, 'transform'> {
  'worklet';
  return {
    transform: [
      { translateX: (x - 0.5) * stage.width },
      { translateY: (y - 0.5) * stage.height },
      { rotate: `${rotation}deg` },
      { scale: (scale * stage.width) / REFERENCE.width },
    ],
  };
}
