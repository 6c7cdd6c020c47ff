import FlagOff from 'lucide-react-native/icons/flag-off';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reasonOf } from '../../../api/useReason';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { SheetRow } from '../../../components/SheetRow';
import { useWording } from '../../../i18n/useWording';
import { useTakeover } from '../../chat/useTakeover';
import { useDismissNeedsYouMutation } from '../activityApi';
import type { ThreadEntry } from './threadEntry';
import { useOpenThread } from './useOpenThread';

interface Props {
  entry: ThreadEntry;
  onTeach(): void;
  onDelete(): void;
  onClose(): void;
}

export function EntryMenu({ entry, onTeach, onDelete, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const openThread = useOpenThread(entry);
  const [failure, setFailure] = useWording();
  const takeover = useTakeover(entry.threadId, setFailure, entry.trigger);
  const [dismissNeedsYou, dismissal] = useDismissNeedsYouMutation();
  const handover = entry.takenOver ? 'handBack' : 'takeOver';
  // The sheet stays until the server has answered, since it is where a failure shows.
  const isBusy = takeover.isPending || dismissal.isLoading;

  function open(): void {
    onClose();
    openThread();
  }

  async function changeHands(): Promise<void> {
    if (await takeover[handover]()) onClose();
  }

  async function dismiss(): Promise<void> {
    const { error } = await dismissNeedsYou(entry.id);
    if (error) setFailure(reasonOf(error));
    else onClose();
  }

  return (
    <Sheet visible title={entry.person.displayName} onClose={() => !isBusy && onClose()}>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <SheetRow
        icon={MessageCircle}
        title={t(`self.entry.open.${entry.trigger}`)}
        disabled={isBusy}
        onPress={open}
      />
      {!entry.isTaught && (
        <SheetRow
          icon={GraduationCap}
          title={t('self.entry.teach')}
          subtitle={t('self.entry.teachHint')}
          disabled={isBusy}
          onPress={onTeach}
        />
      )}
      <SheetRow
        icon={entry.takenOver ? Undo2 : Hand}
        title={t(`chat.takeover.${handover}`)}
        subtitle={t(entry.takenOver ? 'chat.takeover.handBackHint' : 'self.entry.takeOverHint')}
        disabled={isBusy}
        onPress={changeHands}
      />
      {entry.needsYou && (
        <SheetRow
          icon={FlagOff}
          title={t('self.entry.dismiss')}
          subtitle={t('self.entry.dismissHint')}
          disabled={isBusy}
          onPress={dismiss}
        />
      )}
      {entry.reply !== null && (
        <SheetRow
          icon={Trash}
          tone="danger"
          title={t(`self.deletion.${entry.trigger}.action`)}
          subtitle={t(`self.deletion.${entry.trigger}.hint`)}
          disabled={isBusy}
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
