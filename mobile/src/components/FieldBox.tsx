import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { makeStyles } from '../theme/makeStyles';
import { Row } from './Row';

interface Props extends ViewProps {
  focused?: boolean;
  invalid?: boolean;
}

export function FieldBox({ focused, invalid, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...rest}
      gap="sm"
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0px 0px 0px 3px ${colors.border}` },
  invalid: { borderColor: colors.danger },
}));
