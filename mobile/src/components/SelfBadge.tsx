import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkIcon } from './MarkIcon';
import { Tag } from './Tag';

/** Says in words, not by colour alone, that a Digital Self wrote something. */
export function SelfBadge(): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t('common.digitalSelf')} tone="self" icon={MarkIcon} />;
}
