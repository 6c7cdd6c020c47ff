import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: string[];
  /** Points within the unit square. The default runs from top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The platform's date picker, drawn inside a field's frame. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string | null;
  /** Where the picker opens while there is no value. */
  today: string;
  earliest?: string;
  latest?: string;
  onChange(date: string): void;
}
