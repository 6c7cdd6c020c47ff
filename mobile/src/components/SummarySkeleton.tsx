import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonList } from './SkeletonList';
import { Stack } from './Stack';

/** Stands in for rows that start with a `RowSummary`. It takes focus, so a keyboard can scroll. */
export function SummarySkeleton({ rows }: { rows: number }): ReactElement {
  return (
    <SkeletonList count={rows} tabIndex={0}>
      <Row gap="md" style={styles.row}>
        <Skeleton width={sizes.touch} height={sizes.touch} />
        <Stack grow gap="sm">
          <Skeleton width="40%" />
          <Skeleton width="70%" />
        </Stack>
      </Row>
    </SkeletonList>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.sheetRow } });
