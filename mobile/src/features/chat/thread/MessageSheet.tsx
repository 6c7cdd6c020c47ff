import type { Message } from '@meanwhile/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverEvent } from '../../../api/serverEvents';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SelfBadge } from '../../../components/SelfBadge';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { chatApi } from '../state/chatApi';

interface Props {
  message: Message;
  onClose(): void;
}

export function MessageSheet({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  const [requestDeletion, attempt] = chatApi.useDeleteChatMessageMutation();
  const { id: messageId, conversationId, body, byAgent } = message;

  async function remove(): Promise<void> {
    const { error } = await requestDeletion(messageId);
    // The event itself may be late, if the socket is reconnecting.
    if (!error) dispatch(serverEvent('message:deleted')({ conversationId, messageId }));
  }

  return (
    <Sheet visible title={t('chat.menu.title')} onClose={onClose}>
      <Card compact gap="xs" tone={byAgent ? 'self' : 'plain'}>
        {byAgent && <SelfBadge />}
        <Text variant="small" numberOfLines={3}>
          {body}
        </Text>
      </Card>
      {attempt.error && <Notice tone="danger" message={reasonFor(attempt.error)} />}
      <SheetRow
        icon={Trash}
        tone="danger"
        title={t('chat.menu.delete')}
        subtitle={t('chat.menu.deleteHint')}
        disabled={attempt.isLoading}
        onPress={remove}
      />
    </Sheet>
  );
}
