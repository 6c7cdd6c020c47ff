import type { Conversation } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useBlockPerson } from '../../people/useBlockPerson';

export function BlockedBar({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { setBlocked, isPending, failure } = useBlockPerson(conversation.peer.id);
  return (
    <Card gap="md">
      <Text variant="small" tone="muted" align="center">
        {t('chat.blocked', { name: conversation.peer.displayName })}
      </Text>
      {failure && <Notice tone="danger" message={failure} />}
      <Button
        compact
        variant="secondary"
        label={t('people.unblock')}
        loading={isPending}
        onPress={() => setBlocked(false)}
      />
    </Card>
  );
}
