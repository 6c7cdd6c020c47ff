import { limits, type Audience } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../../components/FieldFrame';
import { useToast } from '../../../components/useToast';
import type { ItemFields } from '../../knowledge/itemFields';
import { ItemSheet } from '../../knowledge/ItemSheet';
import { useAddNote } from '../../knowledge/useAddItem';
import { IncomingBubble } from '../IncomingBubble';

interface Props {
  question: string;
  asker: string;
  /** The entry in Activity that holds the question. */
  actionId?: string;
  /** Who may hear the answer, until the owner chooses otherwise. */
  audience?: Audience;
  onClose(): void;
}

export function TeachSheet({
  question,
  asker,
  actionId,
  audience = 'public',
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const addNote = useAddNote(actionId);
  // Named after the question, the note is found even when the answer is a bare "Yes".
  const title = question.replace(/\s+/g, ' ').slice(0, limits.noteTitleLength);

  async function teach(note: ItemFields): Promise<void> {
    await addNote(note);
    toast.show(t('self.teach.saved'));
  }

  return (
    <ItemSheet
      kind="note"
      title={t('self.teach.title')}
      initial={{ title, audience }}
      textField={{
        label: t('self.teach.answer'),
        placeholder: t('self.teach.placeholder'),
        autoFocus: true,
      }}
      intro={
        question ? (
          <FieldFrame label={t('self.teach.asked', { name: asker })}>
            <IncomingBubble text={question} />
          </FieldFrame>
        ) : null
      }
      onSave={teach}
      onClose={onClose}
    />
  );
}
