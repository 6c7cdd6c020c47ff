import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { OperatorLinks } from '../../features/settings/OperatorLinks';
import { Rules } from '../../features/settings/Rules';

/** Opens from Settings, and from sign-up before there is an account. */
export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FormScreen header={<Header title={t('settings.rules.title')} onBack={navigation.goBack} />}>
      <Text variant="small" tone="muted">
        {t('settings.rules.lead')}
      </Text>
      <Rules />
      <OperatorLinks />
    </FormScreen>
  );
}
