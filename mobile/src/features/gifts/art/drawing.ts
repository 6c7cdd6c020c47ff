import type { ReactElement } from 'react';

/** Each holds values spread evenly over one loop. The first is the pose of the still picture. */
type Moves = Partial<Record<'x' | 'y' | 'turn' | 'scale' | 'stretch' | 'opacity', number[]>>;

/** A part that moves as one, drawn on a square of 100. */
export interface Part extends Moves {
  shape?: ReactElement;
  /** What it turns and grows around, in whole numbers. */
  pivot?: [x: number, y: number];
  /** Drawn over it, and carried along with it. */
  parts?: Part[];
}

export interface Drawing {
  loopMs: number;
  parts: Part[];
}

export const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The value at a point of the loop, from 0 to 1, eased between its neighbours. */
export function valueAt(values: number[], progress: number): number {
  'worklet';
  const place = progress * (values.length - 1);
  const from = values[Math.floor(place)] ?? 0;
  const to = values[Math.ceil(place)] ?? from;
  return from + ((to - from) * (1 - Math.cos((place % 1) * Math.PI))) / 2;
}
