import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { PeopleSearch } from '../features/people/PeopleSearch';
import type { ScreenProps } from '../navigation/routes';

export function PeopleSearchScreen({ navigation }: ScreenProps<'PeopleSearch'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bleedBottom>
      <Header title={t('people.find')} onBack={navigation.goBack} />
      <PeopleSearch />
    </Screen>
  );
}
