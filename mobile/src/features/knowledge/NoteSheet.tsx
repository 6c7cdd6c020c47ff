import { noteFields } from '@meanwhile/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormRefusal } from '../../api/useFormRefusal';
import { useZodForm } from '../../api/useZodForm';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { AudiencePicker } from './AudiencePicker';
import type { Note } from './knowledgeApi';

interface Props {
  title: string;
  initial?: Partial<Note>;
  textLabel?: string;
  placeholder?: string;
  /** Shown above the fields. */
  intro?: ReactNode;
  /** Shown beside Save. */
  otherAction?: ReactNode;
  onSave(note: Note): Promise<unknown>;
  onClose(): void;
}

/** Every way of writing a note goes through this sheet, so each asks who may hear it. */
export function NoteSheet({
  title,
  initial,
  textLabel,
  placeholder,
  intro,
  otherAction,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const form = useZodForm(noteFields, {
    defaultValues: { title: '', text: '', audience: 'public', ...initial },
  });
  const showRefusal = useFormRefusal(form);
  const { field: audience } = useController({ control: form.control, name: 'audience' });
  const { isDirty, isSubmitting, errors } = form.formState;
  const save = form.handleSubmit((note) => onSave(note).then(onClose, showRefusal));

  return (
    <Sheet
      visible
      title={title}
      onClose={isDirty ? () => setIsAsking(true) : onClose}
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Row gap="sm">
            {otherAction}
            <Button grow label={t('studio.note.save')} loading={isSubmitting} onPress={save} />
          </Row>
        </>
      }
    >
      <Stack gap="lg">
        {intro}
        <FormField
          multiline
          control={form.control}
          name="text"
          label={textLabel ?? t('studio.note.text')}
          placeholder={placeholder ?? t('studio.note.textPlaceholder')}
        />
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
        <FormField control={form.control} name="title" label={t('studio.note.title')} />
      </Stack>
      <DiscardSheet visible={isAsking} onDiscard={onClose} onKeep={() => setIsAsking(false)} />
    </Sheet>
  );
}
