import { makeStyles } from '../theme/makeStyles';

export const useButtonFills = makeStyles(({ colors, sizes }) => ({
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.raised,
    borderWidth: sizes.hairline,
    borderColor: colors.faintBorder,
  },
  ghost: {},
  danger: { backgroundColor: colors.dangerFill },
}));

export type ButtonVariant = keyof ReturnType<typeof useButtonFills>;
