import { useState, type ReactElement, type ReactNode } from 'react';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { Icon, type Glyph } from './Icon';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Leaves the label to screen readers, where a heading already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never cuts off what was pasted. */
  limit?: number;
  icon?: Glyph;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      counter={limit === undefined ? undefined : { length: rest.value?.length ?? 0, limit }}
    >
      <FieldBox focused={focused} invalid={Boolean(error)}>
        {icon && <Icon icon={icon} tone="muted" />}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          minLines={3}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}
