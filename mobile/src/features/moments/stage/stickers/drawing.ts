import type { ReactElement } from 'react';

/** A sticker within a square of 100. Its white edge is cut around `outline`. */
export interface Drawing {
  outline: string;
  color: string;
  details: ReactElement;
}
