import { limits, newReport } from '@meanwhile/contract';
import type { ParseKeys } from 'i18next';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../api/OnlineButton';
import { formError, useFormError } from '../../api/useFormError';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useZodForm } from '../../api/useZodForm';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormField } from '../../components/FormField';
import { FormNotice } from '../../components/FormNotice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const schema = newReport.pick({ reason: true });

interface Props {
  title: string;
  message: string;
  fieldLabel: string;
  /** Makes the words required: the error for leaving them out. */
  whenEmpty?: ParseKeys;
  confirmLabel: string;
  danger?: boolean;
  /** A rejection is shown in the sheet, which keeps the words. */
  onConfirm(reason: string): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

/** A confirmation that takes a few words on why. */
export function ReasonSheet({
  title,
  message,
  fieldLabel,
  whenEmpty,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const form = useZodForm(schema, { defaultValues: { reason: '' } });
  const showRefusal = useFormRefusal(form);
  const [isLeaving, setLeaving] = useState(false);
  const { errors, isDirty, isSubmitting } = form.formState;
  const refusal = wordsFor(errors.root);

  const submit = form.handleSubmit(async ({ reason }) => {
    if (whenEmpty && !reason.trim()) {
      form.setError('reason', formError(whenEmpty), { shouldFocus: true });
    } else {
      await onConfirm(reason).catch(showRefusal);
    }
  });

  function leave(): void {
    if (isSubmitting) return;
    if (isDirty) setLeaving(true);
    else onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={leave}
      footer={
        <>
          <FormNotice refusal={refusal} offline={t('common.offlineSend')} />
          <OnlineButton
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            loading={isSubmitting}
            onPress={submit}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={leave} />
        </>
      }
    >
      <Stack gap="lg">
        <Text tone="muted">{message}</Text>
        {children}
        <FormField
          control={form.control}
          name="reason"
          label={fieldLabel}
          limit={limits.reasonLength}
          multiline
          minLines={2}
          maxLines={5}
        />
      </Stack>
      <DiscardSheet visible={isLeaving} onDiscard={onClose} onKeep={() => setLeaving(false)} />
    </Sheet>
  );
}
