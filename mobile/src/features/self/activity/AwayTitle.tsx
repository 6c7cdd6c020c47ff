import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/makeStyles';

export function AwayTitle({
  answered,
  waiting,
}: {
  answered: number;
  waiting: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap align="baseline" justify="space-between">
      <SectionTitle title={t('self.away.title')} />
      <Row gap="sm" style={styles.counts}>
        {answered > 0 && (
          <Text variant="caption" tone="muted">
            {t('self.away.answered', { count: answered })}
          </Text>
        )}
        {waiting > 0 && (
          <Text variant="tag" tone="warning">
            {t('self.away.waiting', { count: waiting })}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({ counts: { paddingHorizontal: spacing.xs } }));
