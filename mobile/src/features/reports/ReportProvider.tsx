import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ReportSheet } from './ReportSheet';
import type { Subject } from './subject';
import { ReportingContext } from './useReporting';

/**
 * Holds the report sheet above the item, which vanishes while the sheet is still open. A sheet that
 * lists such items needs a provider inside it, as any sheet over a sheet does.
 */
export function ReportProvider({ children }: { children: ReactNode }): ReactElement {
  const [subject, setSubject] = useState<Subject>();
  const reporting = useMemo(
    () => ({ isReporting: Boolean(subject), report: setSubject }),
    [subject],
  );
  return (
    <ReportingContext value={reporting}>
      {children}
      {subject && <ReportSheet subject={subject} onClose={() => setSubject(undefined)} />}
    </ReportingContext>
  );
}
