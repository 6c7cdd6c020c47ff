import type { DatePickerProps } from '@meanwhile/mobile/src/device/views';
import { useTheme } from '@meanwhile/mobile/src/theme/useTheme';
import type { ReactElement } from 'react';

export function DatePicker({
  label,
  value,
  earliest,
  latest,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, scheme, sizes, typography } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      // Uncontrolled, because a half-typed date has no value to hand back.
      defaultValue={value ?? ''}
      min={earliest}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touch,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'none',
        color: value ? colors.text : colors.muted,
        colorScheme: scheme,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
