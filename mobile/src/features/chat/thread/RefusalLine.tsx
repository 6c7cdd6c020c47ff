import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../../../api/failure';
import { useReason } from '../../../api/useReason';
import { useAppDispatch } from '../../../app/hooks';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';
import { outbox } from '../state/outbox';

interface Props {
  clientId: string;
  refusal: Failure;
}

export function RefusalLine({ clientId, refusal }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const reasonFor = useReason();
  return (
    <Stack gap="sm" align="flex-end" style={styles.line}>
      <Text role="alert" variant="caption" tone="danger" align="right">
        {t('chat.notSent', { reason: reasonFor(refusal) })}
      </Text>
      <Row gap="sm">
        <Button
          compact
          variant="danger"
          label={t('common.delete')}
          onPress={() => dispatch(outbox.actions.removed(clientId))}
        />
        <Button
          compact
          variant="secondary"
          label={t('common.tryAgain')}
          onPress={() => dispatch(outbox.actions.retried(clientId))}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ line: { paddingVertical: spacing.xs } }));
