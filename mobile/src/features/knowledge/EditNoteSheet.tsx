import type { KnowledgeItem } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteNoteButton } from './DeleteNoteButton';
import { useUpdateNoteMutation } from './knowledgeApi';
import { NoteSheet } from './NoteSheet';

interface Props {
  item: KnowledgeItem;
  onClose(): void;
}

export function EditNoteSheet({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [update] = useUpdateNoteMutation();
  const { id, title, text, audience } = item;
  return (
    <NoteSheet
      title={t('studio.note.editTitle')}
      initial={{ title, text, audience }}
      otherAction={<DeleteNoteButton item={item} onDeleted={onClose} />}
      onSave={(note) => update({ ...note, id }).unwrap()}
      onClose={onClose}
    />
  );
}
