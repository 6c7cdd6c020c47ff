import type { ReactElement } from 'react';
import { Skeleton } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { sizes, spacing, typography } from '../../../theme/tokens';
import { StepMark } from './StepScreen';

const FIELD_HEIGHTS = [sizes.field, sizes.field + 2 * typography.body.lineHeight];

/** Stands in for the first step: the mark, a title, a lead and two fields. */
export function StepSkeleton(): ReactElement {
  return (
    <Stack gap="xl" style={{ paddingTop: spacing.gutter }}>
      <StepMark />
      <Stack gap="sm" align="center">
        <Skeleton width="70%" height={typography.title.fontSize} />
        <Skeleton width="80%" />
        <Skeleton width="50%" />
      </Stack>
      {FIELD_HEIGHTS.map((height) => (
        <Stack key={height} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={height} radius="card" />
        </Stack>
      ))}
    </Stack>
  );
}
