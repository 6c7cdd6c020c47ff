import { createContext, useContext } from 'react';
import type { Subject } from './subject';

interface Reporting {
  isReporting: boolean;
  report(subject: Subject): void;
}

export const ReportingContext = createContext<Reporting | null>(null);

export function useReporting(): Reporting {
  const reporting = useContext(ReportingContext);
  if (!reporting) throw new Error('useReporting needs a ReportProvider above it.');
  return reporting;
}
