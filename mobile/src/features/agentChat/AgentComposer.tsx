import type { AgentDetails } from '@meanwhile/contract';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../app/hooks';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { sendMessage } from '../chat/state/chatThunks';
import { drafts } from '../chat/state/drafts';
import { ComposerBar } from '../chat/thread/ComposerBar';
import { ChosenFile } from './ChosenFile';
import { priceOf } from './priceOf';
import { useDictation } from './useDictation';

export function AgentComposer({
  agent,
  isHeld,
}: {
  agent: AgentDetails;
  isHeld: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { documentPicker } = useDevice();
  const { id } = agent;
  const draft = useAppSelector((state) => drafts.selectors.in(state, id));
  const dictation = useDictation(id);
  const [file, setFile] = useState<LocalFile>();

  function chooseFile(): void {
    documentPicker.pickDocument().then(
      (picked) => picked && setFile(picked),
      () => toast.error(t('studio.file.notOpened')),
    );
  }

  function send(body: string): void {
    const question = { agentId: id, price: priceOf(agent) };
    dispatch(
      sendMessage({ conversationId: id, kind: file ? 'file' : 'text', body, file, question }),
    );
    setFile(undefined);
    dictation.dismiss();
  }

  return (
    <>
      {dictation.isWorking && <Notice icon={Mic} message={t('agentChat.dictation.working')} />}
      {dictation.failure ? (
        <Notice
          tone="danger"
          message={t('agentChat.dictation.failed', { reason: dictation.failure })}
          action={{ label: t('common.tryAgain'), onPress: dictation.retry }}
        />
      ) : null}
      {file && <ChosenFile name={file.name} onRemove={() => setFile(undefined)} />}
      <ComposerBar
        isDictation
        draft={draft}
        isHeld={isHeld}
        hasAttachment={file !== undefined}
        leading={
          <IconButton icon={Paperclip} label={t('agentChat.file.attach')} onPress={chooseFile} />
        }
        onWrite={(text) => dispatch(drafts.actions.changed({ conversationId: id, text }))}
        onSend={send}
        onRecorded={(recorded) => dictation.writeDown(recorded.file)}
      />
    </>
  );
}
