import type { BlurProps } from '@meanwhile/mobile/src/device/views';
import type { ReactElement } from 'react';

/** It overhangs its parent, since a browser’s blur weakens towards its edges. */
export function Blur({ amount }: BlurProps): ReactElement {
  return (
    <div
      style={{ position: 'absolute', inset: -2 * amount, backdropFilter: `blur(${amount}px)` }}
    />
  );
}
