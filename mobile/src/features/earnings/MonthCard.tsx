import type { Earnings } from '@meanwhile/contract';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MarkIcon } from '../../components/MarkIcon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { DaysChart } from './DaysChart';

export function MonthCard({ earnings }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  const { days, fromGifts, fromChats } = earnings;
  return (
    <Card gap="md">
      <Stack gap="xxs">
        <Row wrap justify="space-between">
          <Text role="heading" variant="strong">
            {t('earnings.chart.title', { days: days.length })}
          </Text>
          <Text variant="strong" tone="accent">
            {t('wallet.credits', { count: fromGifts + fromChats })}
          </Text>
        </Row>
        <DaysChart days={days} />
      </Stack>
      <Row wrap gap="sm">
        <Tag tone="accent" icon={Gift} label={t('earnings.fromGifts', { amount: fromGifts })} />
        <Tag tone="self" icon={MarkIcon} label={t('earnings.fromChats', { amount: fromChats })} />
      </Row>
    </Card>
  );
}
