import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../theme/makeStyles';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  label?: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  counter?: { length: number; limit: number };
  children: ReactNode;
}

/** The words around an input. `FieldBox` draws the box itself. */
export function FieldFrame({ label, hint, error, counter, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {label ? (
        <Text variant="label" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint || counter ? (
        <Row gap="md" align="baseline" justify="space-between" style={styles.inset}>
          <Text
            variant="small"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            aria-live="polite"
          >
            {error || hint}
          </Text>
          {counter && (
            <Text
              variant="caption"
              tone={counter.length > counter.limit ? 'danger' : 'muted'}
              style={styles.counter}
            >
              {t('common.counter', counter)}
            </Text>
          )}
        </Row>
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.xs },
  counter: { flexShrink: 0 },
}));
