import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/useToast';
import { useDevice } from '../../device/DeviceContext';
import { Group } from './Group';
import { GroupRow } from './GroupRow';
import { settingsApi } from './settingsApi';

interface Props {
  title?: string;
  /** Rows that come first in the same card. */
  children?: ReactNode;
}

/** The privacy policy and the contact address, where the operator has set them. */
export function OperatorLinks({ title, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const toast = useToast();
  const { contactEmail, privacyUrl } = settingsApi.useGetOperatorQuery().data ?? {};

  function open(address: string, url = address): void {
    links.open(url).catch(() => toast.error(t('settings.notOpened', { address })));
  }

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
      {contactEmail ? (
        <GroupRow
          isExternal
          icon={Mail}
          title={t('settings.contact')}
          subtitle={contactEmail}
          onPress={() => open(contactEmail, `mailto:${contactEmail}`)}
        />
      ) : null}
    </Group>
  );
}
