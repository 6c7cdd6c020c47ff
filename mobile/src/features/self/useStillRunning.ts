import { useIsOnline } from '../../api/useIsOnline';
import { reasonOf } from '../../api/useReason';
import type { Wording } from '../../i18n/useWording';

/** Returns the words for a failed attempt to stop the Digital Self. */
export function useStillRunning(): (error: unknown) => Wording {
  const isOnline = useIsOnline();
  return (error) => (t) =>
    isOnline
      ? t('self.status.notStopped', { reason: reasonOf(error)(t) })
      : t('self.status.stillRunning');
}
