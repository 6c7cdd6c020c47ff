import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastProps } from './Toast';
import { ToasterContext, type Toaster } from './useToast';

const SHOWN_FOR_MS = { accent: 3000, danger: 6000 };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [dockHeight, setDockHeight] = useState(0);
  const toaster = useMemo<Toaster>(
    () => ({
      show: (message) => setToast({ message, tone: 'accent' }),
      error: (message) => setToast({ message, tone: 'danger' }),
      stayAbove: setDockHeight,
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToasterContext value={toaster}>
      {children}
      {toast && <Toast key={toast.message} {...toast} dockHeight={dockHeight} />}
    </ToasterContext>
  );
}
