import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useFormError } from '../api/useFormError';
import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const wordsFor = useFormError();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      error={wordsFor(fieldState.error)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
