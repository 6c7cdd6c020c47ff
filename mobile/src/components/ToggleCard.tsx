import type { ReactElement } from 'react';
import { Card } from './Card';
import { RowSummary, type RowSummaryProps } from './RowSummary';
import { Toggle, type ToggleProps } from './Toggle';

type Props = RowSummaryProps & Omit<ToggleProps, 'label'>;

/** A switch in its own card. Its children are the options that show while it is on. */
export function ToggleCard({
  value,
  disabled,
  onValueChange,
  children,
  ...summary
}: Props): ReactElement {
  return (
    <Card selected={value} gap="md">
      <Toggle label={summary.title} value={value} disabled={disabled} onValueChange={onValueChange}>
        <RowSummary {...summary} />
      </Toggle>
      {value && children}
    </Card>
  );
}
