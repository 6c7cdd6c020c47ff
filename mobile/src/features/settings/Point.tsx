import type { ReactElement } from 'react';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import { RowSummary, type RowSummaryProps } from '../../components/RowSummary';

/** One point of a text, with its icon beside the first line. */
export function Point({ icon, tone = 'accent', ...words }: RowSummaryProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {icon && <IconDisc icon={icon} tone={tone} />}
      <RowSummary {...words} />
    </Row>
  );
}
