import { useSyncExternalStore } from 'react';

function onResize(listener: () => void): () => void {
  addEventListener('resize', listener);
  return () => removeEventListener('resize', listener);
}

export function useIsNarrow(thanWidth: number): boolean {
  return useSyncExternalStore(onResize, () => innerWidth < thanWidth);
}
