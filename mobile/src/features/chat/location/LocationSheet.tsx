import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import type { Coordinates } from '../../../device/location';
import { formatCoordinates } from './formatCoordinates';
import { PinPicture } from './PinPicture';

interface Props {
  onSend(place: Coordinates): void;
  onClose(): void;
}

/** Finds where the phone is, and shows it before anything is sent. */
export function LocationSheet({ onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { location } = useDevice();
  const [place, setPlace] = useState<Coordinates>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) location.current().then(setPlace, () => setFailed(true));
  }, [location, hasFailed]);

  return (
    <Sheet
      visible
      title={t('chat.location.confirmTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('chat.location.confirm')}
            disabled={!place}
            loading={!place && !hasFailed}
            onPress={() => place && onSend(place)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <PinPicture />
      {hasFailed ? (
        <Notice
          tone="danger"
          message={t('chat.location.notFound')}
          action={{ label: t('common.tryAgain'), onPress: () => setFailed(false) }}
        />
      ) : (
        <Text aria-live="polite" variant="strong" align="center">
          {place ? formatCoordinates(place, t) : t('chat.location.finding')}
        </Text>
      )}
      <Text variant="small" tone="muted" align="center">
        {t('chat.location.confirmHint')}
      </Text>
    </Sheet>
  );
}
