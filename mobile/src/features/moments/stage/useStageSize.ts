import { createContext, useContext } from 'react';
import { REFERENCE, type Size } from './geometry';

export const StageSizeContext = createContext<Size>(REFERENCE);

/** The size, in points, of the `Stage` around the caller. */
export function useStageSize(): Size {
  return useContext(StageSizeContext);
}
