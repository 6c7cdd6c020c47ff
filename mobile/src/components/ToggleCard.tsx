import type { ReactElement } from 'react';
import { Card } from './Card';
import { RowSummary, type RowSummaryProps } from './RowSummary';
import { Toggle, type ToggleProps } from './Toggle';

type Props = RowSummaryProps &
  Omit<ToggleProps, 'label'> & {
    /** Gives it the shape of a `NavRow`, to sit beside one. */
    compact?: boolean;
  };

/** A switch in its own card. Its children are the options that show while it is on. */
export function ToggleCard({
  value,
  disabled,
  onValueChange,
  compact,
  children,
  ...summary
}: Props): ReactElement {
  return (
    <Card compact={compact} selected={value} gap="md">
      <Toggle label={summary.title} value={value} disabled={disabled} onValueChange={onValueChange}>
        <RowSummary {...summary} />
      </Toggle>
      {value && children}
    </Card>
  );
}
