import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppearanceChoice } from '../session/AppearanceChoice';
import { useMe } from '../session/useMe';
import { Group } from './Group';
import { GroupRow } from './GroupRow';
import { listedLanguage, ownNames } from './languages';

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = listedLanguage(useMe().language);
  return (
    <Group title={t('settings.groups.preferences')}>
      <GroupRow
        icon={Bell}
        title={t('settings.notifications.title')}
        subtitle={t('settings.notifications.hint')}
        onPress={() => navigation.navigate('NotificationChoices')}
      />
      <GroupRow
        icon={Languages}
        title={t('settings.language.title')}
        subtitle={language && ownNames[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <AppearanceChoice />
    </Group>
  );
}
