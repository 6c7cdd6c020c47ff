import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonList } from '../../components/SkeletonList';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';

const ROWS = 5;

/** Stands in for rows of a person and a button. */
export function PeopleSkeleton(): ReactElement {
  const isNarrow = useIsNarrow();
  const avatar = sizes.avatar[isNarrow ? 'sm' : 'md'];
  return (
    <SkeletonList count={ROWS} gutter>
      <Card compact>
        <Row gap={isNarrow ? 'sm' : 'md'}>
          <Skeleton width={avatar} height={avatar} />
          <Stack grow gap="sm">
            <Skeleton width="70%" />
            <Skeleton width="40%" />
          </Stack>
          <Skeleton width={sizes.touch * 2} height={sizes.touch} />
        </Row>
      </Card>
    </SkeletonList>
  );
}
