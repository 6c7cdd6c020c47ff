import { makeStyles } from '../../../theme/makeStyles';

const ATTACHMENT_WIDTH = 256;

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
  attachment: { width: ATTACHMENT_WIDTH, maxWidth: '82%' },
  atEnd: { alignSelf: 'flex-end' },
  rim: {
    width: '100%',
    maxWidth: '100%',
    gap: 0,
    paddingHorizontal: spacing.xs - sizes.hairline,
    paddingVertical: spacing.xs - sizes.hairline,
  },
  inset: { padding: spacing.sm },
  badge: { marginLeft: -spacing.xxs, marginVertical: spacing.xxs },
}));
