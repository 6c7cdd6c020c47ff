import BookOpen from 'lucide-react-native/icons/book-open';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { AdultToggle } from '../../features/onboarding/AdultToggle';
import { SignOutRow } from '../../features/session/SignOutRow';
import { AccountCard } from '../../features/settings/AccountCard';
import { Group } from '../../features/settings/Group';
import { GroupRow } from '../../features/settings/GroupRow';
import { OperatorLinks } from '../../features/settings/OperatorLinks';
import { PreferencesGroup } from '../../features/settings/PreferencesGroup';
import { PrivacyGroup } from '../../features/settings/PrivacyGroup';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useDevice();
  return (
    <FormScreen gap="md" header={<Header title={t('settings.title')} onBack={navigation.goBack} />}>
      <OfflineNotice message={t('settings.offline')} />
      <AccountCard />
      <PreferencesGroup />
      <PrivacyGroup />
      <AdultToggle />
      <OperatorLinks title={t('settings.groups.about')}>
        <GroupRow
          icon={BookOpen}
          title={t('settings.rules.title')}
          onPress={() => navigation.navigate('Rules')}
        />
      </OperatorLinks>
      <Group title={t('settings.groups.account')}>
        <SignOutRow />
        <GroupRow
          icon={UserRoundX}
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
      <Text variant="caption" tone="muted" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </FormScreen>
  );
}
