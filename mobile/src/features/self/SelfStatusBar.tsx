import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { MarkIcon } from '../../components/MarkIcon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { useGetMyAgentQuery } from './agentApi';
import { statusOf, statusTones } from './status';
import { StatusButton } from './StatusButton';
import { StatusSkeleton } from './StatusSkeleton';
import { useThreadsNeedingYou } from './useThreadsNeedingYou';

/** Sits above the conversations. It adds no gutters. */
export function SelfStatusBar(): ReactElement {
  const { t } = useTranslation();
  const { data: agent, isError, refetch } = useGetMyAgentQuery();
  const count = useThreadsNeedingYou();
  const isNarrow = useIsNarrow();

  if (!agent) {
    if (!isError) return <StatusSkeleton compact />;
    const retry = { label: t('common.tryAgain'), onPress: refetch };
    return <Notice tone="warning" message={t('self.status.loadFailed')} action={retry} />;
  }

  const status = statusOf(agent);
  return (
    <Card compact tone={status === 'active' ? 'self' : 'plain'}>
      <Row gap="sm">
        {!isNarrow && <IconDisc icon={MarkIcon} tone={statusTones[status]} />}
        <Stack grow aria-live="polite">
          <Text variant="label">{t(`self.status.headline.${status}`)}</Text>
          <Text variant="caption" tone="muted">
            {count ? t('self.status.needingYou', { count }) : t(`self.status.detail.${status}`)}
          </Text>
        </Stack>
        <StatusButton state={agent.state} />
      </Row>
    </Card>
  );
}
