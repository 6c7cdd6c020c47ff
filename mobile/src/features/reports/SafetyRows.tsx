import type { ReactElement } from 'react';
import { BlockAuthorRow } from './BlockAuthorRow';
import { ReportRow } from './ReportRow';
import type { Subject } from './subject';

interface Props {
  subject: Subject;
  onClose(): void;
}

/** How the menu of something that another person made ends. */
export function SafetyRows({ subject, onClose }: Props): ReactElement {
  return (
    <>
      <ReportRow subject={subject} onChosen={onClose} />
      <BlockAuthorRow author={subject.author} onBlocked={onClose} />
    </>
  );
}
