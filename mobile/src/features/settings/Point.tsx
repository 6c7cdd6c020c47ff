import type { ReactElement } from 'react';
import { IconDisc } from '../../components/IconDisc';
import { Row } from '../../components/Row';
import type { RowSummaryProps } from '../../components/RowSummary';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/** One point of a text, with its icon beside the first line. */
export function Point({ icon, tone = 'accent', title, subtitle }: RowSummaryProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {icon && <IconDisc icon={icon} tone={tone} />}
      <Stack grow>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </Stack>
    </Row>
  );
}
