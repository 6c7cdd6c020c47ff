import type { ReactElement } from 'react';
import { sizes } from '../theme/tokens';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';
import { Stack } from './Stack';

interface Props {
  rows?: number;
  /** Turn it off in a sheet, which has its own. */
  gutter?: boolean;
}

/** Stands in for rows of people or conversations. */
export function RowsSkeleton({ rows = 5, gutter = true }: Props): ReactElement {
  return (
    <SkeletonList count={rows} gutter={gutter}>
      <Card compact>
        <Row gap="md">
          <Skeleton width={sizes.avatar.lg} height={sizes.avatar.lg} />
          <Stack grow gap="sm">
            <Skeleton width="45%" />
            <Skeleton width="75%" />
          </Stack>
        </Row>
      </Card>
    </SkeletonList>
  );
}
