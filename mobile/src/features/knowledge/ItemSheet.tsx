import type { KnowledgeItem } from '@meanwhile/contract';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../api/OnlineButton';
import { useFormError } from '../../api/useFormError';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useZodForm } from '../../api/useZodForm';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { FormNotice } from '../../components/FormNotice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { AudiencePicker } from './AudiencePicker';
import { EndDateField } from './EndDateField';
import { itemFields, type ItemFields } from './itemFields';

interface Props {
  kind: KnowledgeItem['kind'];
  title: string;
  /** Names what is being saved. When it changes, an earlier refusal no longer applies. */
  subject?: string;
  initial?: Partial<ItemFields>;
  textField?: { label?: string; placeholder?: string; autoFocus?: boolean };
  /** Shown above the fields. */
  intro?: ReactNode;
  /** Shown beside Save. */
  otherAction?: ReactNode;
  /** Takes the fields' place during a long save, which closing the sheet cancels. */
  whileSaving?: ReactNode;
  /** Shown under the fields. */
  children?: ReactNode;
  onSave(fields: ItemFields): Promise<unknown>;
  onClose(): void;
}

/** Every way of adding knowledge goes through this sheet, so each asks who may hear it. */
export function ItemSheet({
  kind,
  title,
  subject,
  initial,
  textField,
  intro,
  otherAction,
  whileSaving,
  children,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wordsFor = useFormError();
  const [isAsking, setIsAsking] = useState(false);
  const form = useZodForm(itemFields, {
    defaultValues: {
      title: '',
      audience: 'public',
      endsOn: null,
      ...(kind === 'note' && { text: '' }),
      ...initial,
    },
  });
  const { control, clearErrors } = form;
  const showRefusal = useFormRefusal(form);
  const { field: audience } = useController({ control, name: 'audience' });
  const { isDirty, isSubmitting, errors } = form.formState;
  const refusal = wordsFor(errors.root);
  const save = form.handleSubmit((fields) => onSave(fields).then(onClose, showRefusal));
  const progress = isSubmitting && whileSaving;

  useEffect(() => clearErrors('root'), [clearErrors, subject]);

  const actions = (
    <>
      <FormNotice refusal={refusal} />
      <Row gap="sm">
        {otherAction}
        <OnlineButton grow label={t(`studio.${kind}.save`)} loading={isSubmitting} onPress={save} />
      </Row>
    </>
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={isDirty || progress ? () => setIsAsking(true) : onClose}
      footer={
        progress ? (
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        ) : (
          actions
        )
      }
    >
      {progress || (
        <Stack gap="lg">
          {intro}
          {kind === 'note' && (
            <FormField
              multiline
              control={control}
              name="text"
              autoFocus={textField?.autoFocus}
              label={textField?.label ?? t('studio.note.text')}
              placeholder={textField?.placeholder ?? t('studio.note.textPlaceholder')}
            />
          )}
          <FieldFrame
            label={t('studio.note.audience')}
            hint={t(`studio.note.audienceHint.${audience.value}`)}
          >
            <AudiencePicker
              label={t('studio.note.audience')}
              value={audience.value}
              onChange={audience.onChange}
            />
          </FieldFrame>
          <FormField control={control} name="title" label={t('studio.note.title')} />
          <EndDateField control={control} />
          {children}
        </Stack>
      )}
      <DiscardSheet visible={isAsking} onDiscard={onClose} onKeep={() => setIsAsking(false)} />
    </Sheet>
  );
}
