import type { AgentAction } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useTakeover } from '../../chat/useTakeover';

/** Taking over a thread that needs you leads straight to it. */
export function TakeoverButton({ entry }: { entry: AgentAction }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { takenOver, threadId } = entry;
  const { takeOver, handBack, isPending } = useTakeover(threadId);

  async function takeOverAndOpen(): Promise<void> {
    if (await takeOver()) navigation.navigate('Chat', { conversationId: threadId });
  }

  return (
    <Button
      grow
      compact
      variant={takenOver ? 'secondary' : 'primary'}
      label={t(takenOver ? 'chat.takeover.handBack' : 'chat.takeover.takeOver')}
      loading={isPending}
      onPress={takenOver ? handBack : takeOverAndOpen}
    />
  );
}
