import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProgress } from './progress';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { Stack } from './Stack';

interface Props {
  /** Counted from 1. */
  step: number;
  total: number;
}

export function StepProgress({ step, total }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t('common.step', { step, total });
  return (
    <Row {...describeProgress(label, step / total)} gap="sm">
      {Array.from({ length: total }, (_, index) => (
        <Stack key={index} aria-hidden grow>
          <ProgressBar label="" value={index < step ? 1 : 0} />
        </Stack>
      ))}
    </Row>
  );
}
