import type { AgentDetails } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { BalancePill } from '../wallet/BalancePill';
import { priceOf } from './priceOf';

/** Always in view: who can read the chat and, if it is paid, the price and the balance. */
export function TermsBar({ agent }: { agent: AgentDetails }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const price = priceOf(agent);
  return (
    <Row gutter gap="md" style={styles.bar}>
      <Stack grow>
        {price > 0 && <Text variant="label">{t('hub.price', { count: price })}</Text>}
        <Text variant="caption" tone="muted" align={price ? undefined : 'center'}>
          {t('agentChat.readBy', { name: agent.owner.displayName })}
        </Text>
      </Stack>
      {price > 0 && <BalancePill />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  bar: {
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
}));
