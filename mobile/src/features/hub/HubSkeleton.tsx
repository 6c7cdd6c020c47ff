import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { sizes } from '../../theme/tokens';

const CARDS = 3;

export function HubSkeleton(): ReactElement {
  return (
    <SkeletonList count={CARDS} gutter>
      <Card gap="md">
        <Row gap="md">
          <Skeleton width={sizes.avatar.lg} height={sizes.avatar.lg} />
          <Skeleton width="45%" />
        </Row>
        <Skeleton width="85%" />
        <Skeleton width="30%" />
      </Card>
    </SkeletonList>
  );
}
