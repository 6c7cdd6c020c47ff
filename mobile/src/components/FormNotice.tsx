import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../api/OfflineNotice';
import { useIsOnline } from '../api/useIsOnline';
import { Notice } from './Notice';

interface Props {
  refusal?: string;
  /** What being offline means, for a form that does something other than save. */
  offline?: string;
}

/** Sits above a form's `OnlineButton`, and says why it did not go through, or will not. */
export function FormNotice({ refusal, offline }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (refusal && isOnline) return <Notice tone="danger" message={refusal} />;
  return <OfflineNotice message={offline ?? t('common.offlineSave')} />;
}
