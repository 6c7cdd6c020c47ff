import type { HubAgent } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { PriceTag } from './PriceTag';
import { RatingLine } from './RatingLine';

export function AgentCard({ agent }: { agent: HubAgent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const { id, name, owner, tagline } = agent;
  const price = <PriceTag price={agent.pricePerMessageCredits} />;
  return (
    <Card gap="sm" onPress={() => navigation.navigate('AgentChat', { agentId: id })}>
      <Row gap="md">
        <Avatar ring name={owner.displayName} url={owner.avatarUrl} size="lg" />
        <Stack grow>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {t('hub.by', { name: owner.displayName })}
          </Text>
        </Stack>
        {!isNarrow && price}
      </Row>
      {tagline ? <Text>{tagline}</Text> : null}
      <Row gap="sm" justify="space-between" wrap>
        <RatingLine agent={agent} />
        {isNarrow && price}
      </Row>
    </Card>
  );
}
