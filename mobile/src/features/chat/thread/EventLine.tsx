import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../i18n/dates';
import { makeStyles } from '../../../theme/makeStyles';

interface Props {
  picture: ReactElement;
  title: string;
  detail?: string;
  isMine: boolean;
  createdAt: string;
}

/** Among the bubbles, something that a person did rather than said. */
export function EventLine({ picture, title, detail, isMine, createdAt }: Props): ReactElement {
  const styles = useStyles();
  // Redraws when the language changes.
  useTranslation();
  return (
    <Row accessible gap="md" style={[styles.line, isMine && styles.mine]}>
      {picture}
      <Stack style={styles.words}>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Text variant="caption" tone="muted" style={styles.time}>
        {formatTime(createdAt)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, sizes, spacing }) => ({
  line: {
    alignSelf: 'flex-start',
    minWidth: '60%',
    maxWidth: '82%',
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.bubble,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1 },
  time: { alignSelf: 'flex-end', flexShrink: 0 },
}));
