import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './geometry';

/** The size of a view, and its `onLayout`. A hidden screen measures nothing, and keeps its last size. */
export function useRoom(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [room, setRoom] = useState<Size>();
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width && layout.height) setRoom({ width: layout.width, height: layout.height });
  }
  return [room, measure];
}
