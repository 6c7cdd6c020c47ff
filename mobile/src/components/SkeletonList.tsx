import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from './Stack';

type Props = ComponentProps<typeof Stack> & { count: number };

/** Repeats the shape of one row, and tells a screen reader that the list is loading. */
export function SkeletonList({ count, children, ...stack }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack role="progressbar" aria-label={t('common.loading')} gap="sm" {...stack}>
      {Array.from({ length: count }, (_, place) => (
        <Fragment key={place}>{children}</Fragment>
      ))}
    </Stack>
  );
}
