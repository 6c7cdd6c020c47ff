import type { ReactElement, ReactNode } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { Tappable } from './Tappable';
import { ToggleTrack } from './ToggleTrack';

export interface ToggleProps {
  /** Read aloud, not shown. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onValueChange(value: boolean): void;
  /** Shown before the switch, as part of the same touch target. */
  children?: ReactNode;
}

export function Toggle({
  label,
  value,
  disabled,
  onValueChange,
  children,
}: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.toggle}
    >
      {children}
      <ToggleTrack value={value} />
    </Tappable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  toggle: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
