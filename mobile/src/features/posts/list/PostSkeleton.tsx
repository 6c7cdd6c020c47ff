import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { SkeletonList } from '../../../components/SkeletonList';
import { Stack } from '../../../components/Stack';
import { sizes } from '../../../theme/tokens';

const PICTURE_HEIGHT = 200;

export function PostSkeleton({ count = 2 }: { count?: number }): ReactElement {
  return (
    <SkeletonList count={count} gap="md" gutter>
      <Card gap="md">
        <Row gap="md">
          <Skeleton width={sizes.avatar.md} height={sizes.avatar.md} />
          <Stack grow gap="sm">
            <Skeleton width="45%" />
            <Skeleton width="30%" />
          </Stack>
        </Row>
        <Skeleton width="85%" />
        <Skeleton height={PICTURE_HEIGHT} radius="row" />
      </Card>
    </SkeletonList>
  );
}
