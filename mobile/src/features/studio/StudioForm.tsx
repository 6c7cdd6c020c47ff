import type { AgentChanges } from '@meanwhile/contract';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../api/OnlineButton';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormNotice } from '../../components/FormNotice';
import { FormScreen } from '../../components/FormScreen';
import { Header } from '../../components/Header';
import { useToast } from '../../components/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSaveAgent, type AgentForm } from './useSaveAgent';

interface Props<Values extends FieldValues, Changes extends AgentChanges> {
  title: string;
  form: AgentForm<Values, Changes>;
  children: ReactNode;
}

/** One of Studio's editors with Save. Leaving with unsaved changes asks first. */
export function StudioForm<Values extends FieldValues, Changes extends AgentChanges>({
  title,
  form,
  children,
}: Props<Values, Changes>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { sheet, leaveSaved } = useDiscardGuard(isDirty);

  const { save, isSaving, failure } = useSaveAgent(form, () => {
    toast.show(t('studio.saved'));
    leaveSaved();
  });

  return (
    <FormScreen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={
        <>
          <FormNotice refusal={failure} />
          <OnlineButton label={t('common.save')} loading={isSaving} onPress={save} />
        </>
      }
    >
      {children}
      <DiscardSheet {...sheet} />
    </FormScreen>
  );
}
