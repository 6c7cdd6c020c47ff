import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import { Icon } from './Icon';
import { RowSummary, type RowSummaryProps } from './RowSummary';
import { Tappable } from './Tappable';

interface Props extends RowSummaryProps {
  /** Set on every row of a choice, and left out of a menu. */
  selected?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function SheetRow({ selected, disabled, onPress, ...summary }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowSummary tone={selected ? 'accent' : undefined} {...summary} />
      {selected && <Icon icon={Check} tone="accent" />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.sheetRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
}));
