import type { ReactElement } from 'react';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import type { RowSummaryProps } from '../../components/RowSummary';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../theme/useIsNarrow';

/** One point of a text, with its icon beside the first line. */
export function Point({ icon, tone = 'accent', title, subtitle }: RowSummaryProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row gap={isNarrow ? 'sm' : 'md'} align="flex-start">
      {icon && <IconDisc icon={icon} tone={tone} size={isNarrow ? 'sm' : 'md'} />}
      <Stack grow>
        <Text variant={isNarrow ? 'label' : 'strong'}>{title}</Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
