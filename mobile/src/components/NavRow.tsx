import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { RowSummary, type RowSummaryProps } from './RowSummary';

interface Props extends RowSummaryProps {
  /** A tag or a count before the chevron. */
  trailing?: ReactNode;
  onPress(): void;
}

export function NavRow({ trailing, onPress, ...summary }: Props): ReactElement {
  return (
    <Card compact onPress={onPress}>
      <Row gap="sm">
        <RowSummary {...summary} />
        {trailing}
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
    </Card>
  );
}
