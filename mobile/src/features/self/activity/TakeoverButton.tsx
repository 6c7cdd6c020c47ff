import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useTakeover } from '../../chat/useTakeover';
import type { ThreadEntry } from './threadEntry';
import { useOpenThread } from './useOpenThread';

/** Taking over a thread that needs you leads straight to it. */
export function TakeoverButton({ entry }: { entry: ThreadEntry }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenThread(entry);
  const { takenOver, threadId, trigger } = entry;
  const { takeOver, handBack, isPending } = useTakeover(threadId, undefined, trigger);

  async function takeOverAndOpen(): Promise<void> {
    if (await takeOver()) open();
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
