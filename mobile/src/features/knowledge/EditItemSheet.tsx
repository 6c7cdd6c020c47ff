import type { KnowledgeItem } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteItemButton } from './DeleteItemButton';
import { FilePreview } from './FilePreview';
import { ItemSheet } from './ItemSheet';
import { useUpdateKnowledgeMutation } from './knowledgeApi';

interface Props {
  item: KnowledgeItem;
  onClose(): void;
}

export function EditItemSheet({ item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [update] = useUpdateKnowledgeMutation();
  const { id, kind, title, text, audience, endsOn } = item;
  return (
    <ItemSheet
      kind={kind}
      title={t(`studio.${kind}.editTitle`)}
      initial={{ title, audience, endsOn, ...(kind === 'note' && { text }) }}
      otherAction={<DeleteItemButton item={item} onDeleted={onClose} />}
      onSave={(fields) => update({ ...fields, id }).unwrap()}
      onClose={onClose}
    >
      {kind === 'file' && <FilePreview text={text} />}
    </ItemSheet>
  );
}
