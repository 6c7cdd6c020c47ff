import type { ReactElement, ReactNode } from 'react';
import type { RefreshControlProps, StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: string[];
  /** Points within the unit square. The default runs from top to bottom. */
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fills its parent, and blurs what lies under it. */
export interface BlurProps {
  amount: number;
}

export interface PullToRefreshProps {
  isRefreshing: boolean;
  onRefresh(): void;
  /** Draws the list, with the `refreshControl` that it should take. */
  children(refreshControl?: ReactElement<RefreshControlProps>): ReactElement;
}

export interface MousePagingProps {
  /** 1 for a turn down the page, and -1 for one up. */
  onTurn(step: number): void;
  children: ReactNode;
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
