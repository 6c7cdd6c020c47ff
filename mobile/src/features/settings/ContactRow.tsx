import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { GroupRow } from './GroupRow';
import { settingsApi } from './settingsApi';
import { useOpenAddress } from './useOpenAddress';

/** Writes to the operator, where they have set an address. */
export function ContactRow({ title }: { title: string }): ReactElement | null {
  const open = useOpenAddress();
  const address = settingsApi.useGetOperatorQuery().data?.contactEmail;
  if (!address) return null;
  return (
    <GroupRow
      isExternal
      icon={Mail}
      title={title}
      subtitle={address}
      onPress={() => open(address, `mailto:${address}`)}
    />
  );
}
