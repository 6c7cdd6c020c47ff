import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '../../api/OfflineNotice';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { LanguageList } from '../../features/settings/LanguageList';
import type { ScreenProps } from '../../navigation/routes';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <FormScreen
      gap="md"
      header={<Header title={t('settings.language.title')} onBack={navigation.goBack} />}
    >
      <Text variant="small" tone="muted">
        {t('settings.language.lead')}
      </Text>
      <SearchField value={query} onChangeText={setQuery} label={t('settings.language.search')} />
      <OfflineNotice message={t('settings.offline')} />
      <LanguageList query={query} />
    </FormScreen>
  );
}
