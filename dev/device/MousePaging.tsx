import type { MousePagingProps } from '@meanwhile/mobile/src/device/views';
import { SLOP } from '@meanwhile/mobile/src/features/media/paging';
import { useRef, type MouseEvent, type ReactElement, type WheelEvent } from 'react';

/** A trackpad goes on sending events after a flick. All that come this close together are one turn. */
const SAME_TURN_MS = 120;

export function MousePaging({ onTurn, children }: MousePagingProps): ReactElement {
  const lastAt = useRef(-Infinity);
  const pressedY = useRef(0);

  function turn({ currentTarget, deltaY, target, timeStamp }: WheelEvent): void {
    // React also passes on the events of a sheet, which lies elsewhere in the page.
    if (deltaY === 0 || !currentTarget.contains(target as Node)) return;
    if (timeStamp - lastAt.current > SAME_TURN_MS) onTurn(Math.sign(deltaY));
    lastAt.current = timeStamp;
  }

  // A page moves with the mouse, so a drag ends on the control where it began, and would click it.
  function dropAfterDrag(click: MouseEvent): void {
    const isByMouse = click.detail > 0;
    if (isByMouse && Math.abs(click.clientY - pressedY.current) > SLOP) click.stopPropagation();
  }

  return (
    <div
      onWheel={turn}
      onPointerDownCapture={({ clientY }) => (pressedY.current = clientY)}
      onClickCapture={dropAfterDrag}
      style={{ display: 'contents' }}
    >
      {children}
    </div>
  );
}
