import { createContext, useContext } from 'react';
import type { Switchboard } from './state/switchboard';

export const SwitchboardContext = createContext<Switchboard | null>(null);

export function useSwitchboard(): Switchboard {
  const switchboard = useContext(SwitchboardContext);
  if (!switchboard) throw new Error('useSwitchboard needs a CallProvider above it.');
  return switchboard;
}
