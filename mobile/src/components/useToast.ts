import { createContext, useContext } from 'react';

export interface Toaster {
  /** Confirms that something worked. */
  show(message: string): void;
  /** Says why something failed, where no field can show it. */
  error(message: string): void;
  /** Keeps toasts clear of this much of the screen, counted up from the home bar. */
  stayAbove(height: number): void;
}

export const ToasterContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider above it.');
  return toaster;
}
