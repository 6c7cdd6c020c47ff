import type { ReactElement } from 'react';
import { makeStyles } from '../theme/makeStyles';
import type { Tone } from '../theme/tones';
import { Button, type Action } from './Button';
import type { Glyph } from './Icon';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title?: string;
  message: string;
  /** What to do next. */
  action?: Action & { loading?: boolean };
}

export function EmptyState({ icon, tone = 'accent', title, message, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size="lg" />
      <Stack gap="xs" role={tone === 'danger' ? 'alert' : undefined} style={styles.words}>
        {title ? (
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
        ) : null}
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  state: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxl },
  words: { width: '100%', maxWidth: 300 },
}));
