import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../api/OnlineButton';
import { FormNotice } from '../../components/FormNotice';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useMe } from '../../features/session/useMe';
import { DeletionEffects } from '../../features/settings/DeletionEffects';
import { useDeleteAccount } from '../../features/settings/useDeleteAccount';
import type { ScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { handle } = useMe();
  const { field, refusal, isReady, isDeleting, confirm } = useDeleteAccount(handle);
  return (
    <FormScreen
      header={<Header title={t('settings.deletion.title')} onBack={navigation.goBack} />}
      footer={
        <>
          <FormNotice refusal={refusal} offline={t('settings.deletion.offline')} />
          <OnlineButton
            variant="danger"
            label={t('settings.deletion.confirm')}
            disabled={!isReady}
            loading={isDeleting}
            onPress={confirm}
          />
        </>
      }
    >
      <Text variant="small" tone="muted">
        {t('settings.deletion.lead')}
      </Text>
      <DeletionEffects />
      <TextField
        {...field}
        label={t('settings.deletion.label', { handle })}
        icon={AtSign}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormScreen>
  );
}
