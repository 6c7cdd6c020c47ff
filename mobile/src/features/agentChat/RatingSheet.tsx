import { limits, type AgentDetails } from '@meanwhile/contract';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { OnlineButton } from '../../api/OnlineButton';
import { useReason } from '../../api/useReason';
import { useAppDispatch } from '../../app/hooks';
import { Card } from '../../components/Card';
import { FormNotice } from '../../components/FormNotice';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FilledStar } from '../hub/FilledStar';
import { hubApi, reloadAgent } from '../hub/hubApi';

const choices = Array.from({ length: limits.stars }, (_, index) => index + 1);

export function RatingSheet({
  agent,
  onClose,
}: {
  agent: AgentDetails;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const [stars, setStars] = useState(agent.yourRating ?? 0);
  const [rate, { isLoading, error }] = hubApi.useRateAgentMutation();

  async function save(): Promise<void> {
    if ((await rate({ id: agent.id, stars })).error) return;
    dispatch(reloadAgent(agent.id));
    // The header's star fills to confirm it. A toast would cover the price and the balance.
    AccessibilityInfo.announceForAccessibility(t('agentChat.rating.saved'));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('agentChat.rating.title', { name: agent.name })}
      onClose={onClose}
      footer={
        <>
          <FormNotice refusal={error && reasonFor(error)} offline={t('common.offlineSend')} />
          <OnlineButton
            label={t('agentChat.rating.save')}
            disabled={!stars}
            loading={isLoading}
            onPress={save}
          />
        </>
      }
    >
      <Stack gap="lg">
        <Text tone="muted">{t('agentChat.rating.hint')}</Text>
        <Card>
          <Row role="radiogroup" aria-label={t('agentChat.rating.open')} justify="space-between">
            {choices.map((count) => (
              <IconButton
                key={count}
                role="radio"
                aria-checked={count === stars}
                icon={count <= stars ? FilledStar : Star}
                iconSize="lg"
                tone={count <= stars ? 'warning' : 'muted'}
                label={t('agentChat.rating.stars', { count })}
                onPress={() => setStars(count)}
              />
            ))}
          </Row>
        </Card>
      </Stack>
    </Sheet>
  );
}
