import { spacing } from '../../../theme/tokens';

/** Around the composer and whatever sits above it. */
export const dockPadding = {
  paddingHorizontal: spacing.md,
  paddingTop: spacing.xs,
  paddingBottom: spacing.sm,
};
