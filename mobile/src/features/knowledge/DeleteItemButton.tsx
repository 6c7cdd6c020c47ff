import type { KnowledgeItem } from '@meanwhile/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../api/failure';
import { useReason } from '../../api/useReason';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteKnowledgeMutation } from './knowledgeApi';

interface Props {
  item: KnowledgeItem;
  onDeleted(): void;
}

export function DeleteItemButton({ item, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const [isAsking, setIsAsking] = useState(false);
  const [deleteItem, { isLoading, error, reset }] = useDeleteKnowledgeMutation();

  function ask(): void {
    reset();
    setIsAsking(true);
  }

  async function confirm(): Promise<void> {
    const outcome = await deleteItem(item.id);
    if (!outcome.error || failedWith(outcome.error, 'not_found')) onDeleted();
  }

  return (
    <>
      <Button grow variant="danger" label={t(`studio.${item.kind}.delete`)} onPress={ask} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t(`studio.${item.kind}.deleteTitle`)}
        message={t('studio.note.deleteMessage', { title: item.title })}
        confirmLabel={t('common.delete')}
        loading={isLoading}
        error={error && reasonFor(error)}
        onConfirm={confirm}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
