import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';

/** Rows that share one card. */
export function Group({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      {title ? <SectionTitle title={title} /> : null}
      <Card gap="sm">{children}</Card>
    </Stack>
  );
}
