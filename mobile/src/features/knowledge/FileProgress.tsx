import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { toPercent } from '../../components/progress';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { TypingDots } from '../../components/TypingDots';
import { kindIcons } from './icons';

export function FileProgress({ name, progress }: { name: string; progress: number }): ReactElement {
  const { t } = useTranslation();
  const isReading = progress >= 1;
  const stage = isReading
    ? t('studio.file.reading')
    : t('studio.file.uploading', { percent: Math.floor(toPercent(progress)) });
  return (
    <Card gap="lg">
      <Row gap="sm" aria-live="polite">
        <RowSummary icon={kindIcons.file} tone="accent" title={name} subtitle={stage} />
        {isReading && <TypingDots tone="muted" />}
      </Row>
      <ProgressBar label={stage} value={progress} />
    </Card>
  );
}
