import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from './ContactRow';
import { Group } from './Group';
import { GroupRow } from './GroupRow';
import { settingsApi } from './settingsApi';
import { useOpenAddress } from './useOpenAddress';

interface Props {
  title?: string;
  /** Rows that come first in the same card. */
  children?: ReactNode;
}

/** The privacy policy and the contact address, where the operator has set them. */
export function OperatorLinks({ title, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = useOpenAddress();
  const { contactEmail, privacyUrl } = settingsApi.useGetOperatorQuery().data ?? {};
  if (!children && !contactEmail && !privacyUrl) return null;
  return (
    <Group title={title}>
      {children}
      {privacyUrl ? (
        <GroupRow
          isExternal
          icon={LockKeyhole}
          title={t('settings.privacyPolicy')}
          onPress={() => open(privacyUrl)}
        />
      ) : null}
      <ContactRow title={t('settings.contact')} />
    </Group>
  );
}
