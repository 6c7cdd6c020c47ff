import { makeStyles } from '../../../theme/makeStyles';

export const useBubbleStyles = makeStyles(({ colors, radius, scheme, sizes, spacing }) => ({
  bubble: {
    maxWidth: '82%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    borderWidth: sizes.hairline,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radius.tail,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.tail,
    borderColor: scheme === 'dark' ? colors.raised : colors.border,
    backgroundColor: scheme === 'dark' ? colors.raised : colors.card,
  },
  byAgent: { borderColor: colors.selfBorder, backgroundColor: colors.selfWash },
  badge: { marginLeft: -spacing.xxs, marginVertical: spacing.xxs },
}));
