import type { WheelAreaProps } from '@meanwhile/mobile/src/device/views';
import { useRef, type ReactElement, type WheelEvent } from 'react';

/** A trackpad goes on sending events after a flick. All that come this close together are one turn. */
const SAME_TURN_MS = 120;

export function WheelArea({ onTurn, children }: WheelAreaProps): ReactElement {
  const lastAt = useRef(-Infinity);

  function turn({ currentTarget, deltaY, target, timeStamp }: WheelEvent): void {
    // React also passes on the events of a sheet, which lies elsewhere in the page.
    if (deltaY === 0 || !currentTarget.contains(target as Node)) return;
    if (timeStamp - lastAt.current > SAME_TURN_MS) onTurn(Math.sign(deltaY));
    lastAt.current = timeStamp;
  }

  return (
    <div onWheel={turn} style={{ display: 'contents' }}>
      {children}
    </div>
  );
}
