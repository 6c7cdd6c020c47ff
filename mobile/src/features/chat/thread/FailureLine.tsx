import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { ButtonVariant } from '../../../components/useButtonFills';
import { makeStyles } from '../../../theme/makeStyles';

interface Props {
  message: string;
  isMine: boolean;
  giveUp: Action & { variant: ButtonVariant };
  /** Left out where trying again cannot help. */
  onRetry?(): void;
}

/** Under a bubble: what went wrong with it, and the ways on. */
export function FailureLine({ message, isMine, giveUp, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" align={isMine ? 'flex-end' : 'flex-start'} style={styles.line}>
      <Text role="alert" variant="caption" tone="danger" align={isMine ? 'right' : 'left'}>
        {message}
      </Text>
      <Row gap="sm">
        <Button compact {...giveUp} />
        {onRetry && (
          <Button compact variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
        )}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ line: { paddingVertical: spacing.xs } }));
