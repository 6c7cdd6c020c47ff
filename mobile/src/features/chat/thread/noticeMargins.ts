import { spacing } from '../../../theme/tokens';

/** Places a notice between the chat's header and its messages. */
export const noticeMargins = { marginHorizontal: spacing.md, marginVertical: spacing.sm };
