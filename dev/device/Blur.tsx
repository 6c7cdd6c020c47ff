import type { BlurProps } from '@meanwhile/mobile/src/device/views';
import type { ReactElement } from 'react';

export function Blur({ amount }: BlurProps): ReactElement {
  return <div style={{ position: 'absolute', inset: 0, backdropFilter: `blur(${amount}px)` }} />;
}
