import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from './failure';

/** Returns a function that puts any failure into words for the person. */
export function useReason(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      const { code, message } = toFailure(error);
      if (code === 'unreachable') return t('failures.unreachable');
      if (code === 'file_not_kept') return t('failures.fileNotKept');
      if (code === 'unexpected') return message ?? t('failures.unexpected');
      return t(`refusals.${code}`);
    },
    [t],
  );
}
