import { makeStyles } from '../theme/makeStyles';

export const useButtonFills = makeStyles(({ colors }) => ({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  ghost: {},
  danger: { backgroundColor: colors.dangerFill },
}));

export type ButtonVariant = keyof ReturnType<typeof useButtonFills>;
