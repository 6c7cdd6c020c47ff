import type { Message } from '@meanwhile/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SelfBadge } from '../../../components/SelfBadge';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { Text } from '../../../components/Text';
import { useDeleteMessage } from '../useDeleteMessage';

interface Props {
  message: Message;
  onClose(): void;
}

export function MessageSheet({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id: messageId, conversationId, body, byAgent } = message;
  const { remove, isPending, failure } = useDeleteMessage(conversationId);

  return (
    <Sheet visible title={t('chat.menu.title')} onClose={onClose}>
      <Card compact gap="xs" tone={byAgent ? 'self' : 'plain'}>
        {byAgent && <SelfBadge />}
        <Text variant="small" numberOfLines={3}>
          {body}
        </Text>
      </Card>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <SheetRow
        icon={Trash}
        tone="danger"
        title={t('chat.menu.delete')}
        subtitle={t('chat.menu.deleteHint')}
        disabled={isPending}
        onPress={() => remove(messageId)}
      />
    </Sheet>
  );
}
