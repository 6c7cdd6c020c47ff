import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';

export function StatusSkeleton({ compact }: { compact?: boolean }): ReactElement {
  const diameter = sizes.avatar[compact ? 'md' : 'lg'];
  return (
    <Card compact={compact}>
      <Row gap="md">
        <Skeleton width={diameter} height={diameter} />
        <Stack grow gap="sm">
          <Skeleton width="60%" />
          <Skeleton width="40%" />
        </Stack>
      </Row>
    </Card>
  );
}
