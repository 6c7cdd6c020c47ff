import { limits, newReport } from '@meanwhile/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useZodForm } from '../../api/useZodForm';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const schema = newReport.pick({ reason: true });

interface Props {
  title: string;
  message: string;
  fieldLabel: string;
  /** Makes the words required: the error for leaving them out. */
  whenEmpty?: string;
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
  const form = useZodForm(schema, { defaultValues: { reason: '' } });
  const showRefusal = useFormRefusal(form);
  const [isLeaving, setLeaving] = useState(false);
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ reason }) => {
    if (whenEmpty && !reason.trim()) {
      form.setError('reason', { message: whenEmpty }, { shouldFocus: true });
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
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button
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
