import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../theme/tokens';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

/** Stands in for rows that start with a `RowSummary`. It takes focus, so a keyboard can scroll. */
export function SummarySkeleton({ rows }: { rows: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} tabIndex={0} gap="sm">
      {Array.from({ length: rows }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={sizes.touch} height={sizes.touch} />
          <Stack grow gap="sm">
            <Skeleton width="40%" />
            <Skeleton width="70%" />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.sheetRow } });
