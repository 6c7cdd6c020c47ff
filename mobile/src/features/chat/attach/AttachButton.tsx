import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppDispatch } from '../../../app/hooks';
import { IconButton } from '../../../components/IconButton';
import { usePermission } from '../../permissions/usePermission';
import { LocationSheet } from '../location/LocationSheet';
import { sendMessage } from '../state/chatThunks';
import { AttachSheet, type Attachment } from './AttachSheet';

export const AttachButton = memo(function AttachButton({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'choices' | 'location'>();
  // Held here, so that a denied row is still disabled when the sheet opens again.
  const gates = {
    photos: usePermission('photos'),
    camera: usePermission('camera'),
    location: usePermission('location'),
  };
  const close = (): void => setSheet(undefined);

  function open(): void {
    Keyboard.dismiss();
    setSheet('choices');
  }

  function send(attachments: Attachment[]): void {
    close();
    for (const attachment of attachments) dispatch(sendMessage({ conversationId, ...attachment }));
  }

  return (
    <>
      <IconButton icon={Plus} label={t('chat.attach.open')} onPress={open} />
      {sheet === 'choices' && (
        <AttachSheet
          gates={gates}
          onSend={send}
          onLocate={() => setSheet('location')}
          onClose={close}
        />
      )}
      {sheet === 'location' && (
        <LocationSheet onSend={(place) => send([{ kind: 'location', ...place }])} onClose={close} />
      )}
    </>
  );
});
