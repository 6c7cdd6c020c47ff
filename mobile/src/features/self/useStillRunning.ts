import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { useReason } from '../../api/useReason';

/** Returns the words for a failed attempt to stop the Digital Self. */
export function useStillRunning(): (error: unknown) => string {
  const { t } = useTranslation();
  const reasonFor = useReason();
  const isOnline = useIsOnline();
  return (error) =>
    isOnline
      ? t('self.status.notStopped', { reason: reasonFor(error) })
      : t('self.status.stillRunning');
}
