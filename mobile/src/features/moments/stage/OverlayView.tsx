import type { Overlay } from '@meanwhile/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { OverlayArt } from './OverlayArt';
import { overlayFrame, placedAt } from './placement';
import { useStageSize } from './useStageSize';

/** An overlay at rest on its `Stage`. One that moves animates the same frame with `placedAt`. */
export const OverlayView = memo(function OverlayView({
  overlay,
}: {
  overlay: Overlay;
}): ReactElement {
  const stage = useStageSize();
  return (
    <View style={[overlayFrame, placedAt(overlay, stage)]}>
      <OverlayArt overlay={overlay} />
    </View>
  );
});
