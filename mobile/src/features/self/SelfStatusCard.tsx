import type { Agent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { useMe } from '../session/useMe';
import { useGetAwaySummaryQuery } from './activityApi';
import { statusOf, statusTones } from './status';
import { StatusButton } from './StatusButton';

export function SelfStatusCard({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const { data: summary } = useGetAwaySummaryQuery();
  const isNarrow = useIsNarrow();
  const status = statusOf(agent);

  return (
    <Card compact={isNarrow} tone={status === 'active' ? 'self' : 'plain'}>
      <Row gap={isNarrow ? 'sm' : 'md'}>
        <Avatar
          name={me.displayName}
          url={me.avatarUrl}
          size={isNarrow ? 'md' : 'lg'}
          ring={agent.state === 'active'}
        />
        <Stack grow>
          <Text variant={isNarrow ? 'label' : 'strong'} numberOfLines={2}>
            {agent.name}
          </Text>
          <Row wrap aria-live="polite" style={styles.line}>
            <Text variant="tag" tone={statusTones[status]}>
              {t(`self.status.word.${status}`)}
            </Text>
            <Text variant="caption" tone="muted">
              {status === 'active' && summary
                ? t('self.status.repliesToday', { count: summary.repliesToday })
                : t(`self.status.detail.${status}`)}
            </Text>
          </Row>
        </Stack>
        <StatusButton state={agent.state} />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  line: { columnGap: spacing.sm, marginTop: spacing.xxs },
}));
