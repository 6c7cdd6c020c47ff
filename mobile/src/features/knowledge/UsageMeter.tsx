import { limits, type KnowledgeUsage } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatFileSize } from '../../i18n/fileSize';
import { fullness } from './measures';

export function UsageMeter({ usage }: { usage: KnowledgeUsage }): ReactElement {
  const { t } = useTranslation();
  const filled = fullness(usage);

  return (
    <Card compact gap="sm">
      <Row wrap justify="space-between">
        <Text variant="label">
          {t('studio.meter.items', { used: usage.items, limit: limits.knowledgeItems })}
        </Text>
        <Text variant="small" tone="muted">
          {t('studio.meter.size', {
            used: formatFileSize(usage.bytes, t),
            limit: formatFileSize(limits.knowledgeBytes, t),
          })}
        </Text>
      </Row>
      <ProgressBar label={t('studio.meter.label')} value={filled} />
      {filled >= 1 && (
        <Text variant="small" tone="danger">
          {t('studio.meter.full')}
        </Text>
      )}
    </Card>
  );
}
