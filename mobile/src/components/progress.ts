import type { AccessibilityProps } from 'react-native';

export interface ProgressProps {
  /** Read aloud, not shown. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: 'accent' | 'self' | 'danger';
}

export function toPercent(value: number): number {
  return Math.min(Math.max(value, 0), 1) * 100;
}

export function describeProgress(label: string, value: number): AccessibilityProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(toPercent(value)),
  };
}
