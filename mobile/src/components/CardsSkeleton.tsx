import type { ReactElement } from 'react';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';
import { sizes } from '../theme/tokens';

/** Stands in for cards that quote someone. */
export function CardsSkeleton({
  count,
  gutter,
}: {
  count: number;
  gutter?: boolean;
}): ReactElement {
  return (
    <SkeletonList count={count} gutter={gutter}>
      <Card gap="md">
        <Row gap="md">
          <Skeleton width={sizes.avatar.sm} height={sizes.avatar.sm} />
          <Skeleton width="40%" />
        </Row>
        <Skeleton width="75%" />
        <Skeleton height={sizes.field} radius="row" />
      </Card>
    </SkeletonList>
  );
}
