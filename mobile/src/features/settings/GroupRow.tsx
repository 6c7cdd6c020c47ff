import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowSummary, type RowSummaryProps } from '../../components/RowSummary';
import { Tappable } from '../../components/Tappable';
import { sizes } from '../../theme/tokens';

interface Props extends RowSummaryProps {
  /** It opens another app. */
  isExternal?: boolean;
  onPress(): void;
}

export function GroupRow({ isExternal, onPress, ...summary }: Props): ReactElement {
  return (
    <Tappable role={isExternal ? 'link' : 'button'} onPress={() => onPress()}>
      <Row gap="sm" style={{ minHeight: sizes.sheetRow }}>
        <RowSummary tone="accent" {...summary} />
        <Icon icon={isExternal ? ArrowUpRight : ChevronRight} tone="muted" />
      </Row>
    </Tappable>
  );
}
