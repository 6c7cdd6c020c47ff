import type { Conversation } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dock } from '../../../components/Dock';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { BlockedBar } from './BlockedBar';
import { Composer } from './Composer';
import { CountdownCard } from './CountdownCard';
import { TakeoverBar } from './TakeoverBar';

/** Under the messages: where the Digital Self stands in this thread, then the composer. */
export function ChatDock({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { id, blockedByYou, needsYou, replyDueAt, takenOver } = conversation;
  return (
    <Dock>
      {blockedByYou ? (
        <BlockedBar conversation={conversation} />
      ) : (
        <>
          {needsYou && (
            <Row role="status" gap="sm" justify="center">
              <Tag tone="warning" label={t('common.needsYou')} />
              <Text variant="caption" tone="muted">
                {t('chat.needsYou')}
              </Text>
            </Row>
          )}
          {replyDueAt && <CountdownCard threadId={id} replyDueAt={replyDueAt} />}
          {takenOver && <TakeoverBar threadId={id} />}
          <Composer conversationId={id} />
        </>
      )}
    </Dock>
  );
}
