import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../app/hooks';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { postDraft } from './state/postDraft';

export function DiscardDraftButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);

  function discard(): void {
    setAsking(false);
    dispatch(postDraft.actions.cleared());
  }

  return (
    <>
      <IconButton icon={Trash} label={t('compose.discard')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('compose.discardTitle')}
        message={t('compose.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discard}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
