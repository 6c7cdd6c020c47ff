import { createContext } from 'react';

/** The ids of the posts that are mostly on screen. */
export const InViewContext = createContext<string[]>([]);
