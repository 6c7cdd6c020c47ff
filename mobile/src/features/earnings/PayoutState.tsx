import type { Payout } from '@meanwhile/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowSummary } from '../../components/RowSummary';
import { formatDate, MINUTE_MS } from '../../i18n/dates';

const looks = {
  pending: { tone: 'warning', icon: Hourglass },
  done: { tone: 'accent', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

export function PayoutState({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const { state, credits, createdAt, endedAt } = payout;
  const date = formatDate(endedAt ?? createdAt, useNow(MINUTE_MS));
  return (
    <Card compact accessible role="status" aria-live="polite">
      <Row>
        <RowSummary
          {...looks[state]}
          title={t(`earnings.payout.${state}.title`)}
          subtitle={t(`earnings.payout.${state}.detail`, { amount: credits, date })}
        />
      </Row>
    </Card>
  );
}
