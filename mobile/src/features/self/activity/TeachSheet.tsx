import { limits, type AgentAction } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/FieldFrame';
import { useToast } from '../../../components/useToast';
import type { Note } from '../../knowledge/knowledgeApi';
import { NoteSheet } from '../../knowledge/NoteSheet';
import { useAddNote } from '../../knowledge/useAddNote';
import { IncomingBubble } from '../IncomingBubble';

interface Props {
  entry: AgentAction;
  onClose(): void;
}

export function TeachSheet({ entry: { question, person }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const addNote = useAddNote();
  // Named after the question, the note is found even when the answer is a bare "Yes".
  const title = question.replace(/\s+/g, ' ').slice(0, limits.noteTitleLength);

  async function teach(note: Note): Promise<void> {
    await addNote(note);
    toast.show(t('self.teach.saved'));
  }

  return (
    <NoteSheet
      title={t('self.teach.title')}
      initial={{ title }}
      textLabel={t('self.teach.answer')}
      placeholder={t('self.teach.placeholder')}
      intro={
        question ? (
          <FieldFrame label={t('self.teach.asked', { name: person.displayName })}>
            <IncomingBubble text={question} />
          </FieldFrame>
        ) : null
      }
      onSave={teach}
      onClose={onClose}
    />
  );
}
