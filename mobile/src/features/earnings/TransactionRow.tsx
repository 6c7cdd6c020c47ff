import type { TransactionKind, WalletTransaction } from '@meanwhile/contract';
import Coins from 'lucide-react-native/icons/coins';
import Gift from 'lucide-react-native/icons/gift';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../api/useNow';
import { Card } from '../../components/Card';
import type { Glyph } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { MarkIcon } from '../../components/MarkIcon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAgo, MINUTE_MS } from '../../i18n/dates';
import type { Tone } from '../../theme/tones';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { describeTransaction } from './describeTransaction';

const looks: Record<TransactionKind | 'reversal', { icon: Glyph; tone?: Tone }> = {
  purchase: { icon: Coins, tone: 'accent' },
  gift_sent: { icon: Gift },
  gift_received: { icon: Gift, tone: 'accent' },
  agent_fee: { icon: MessageCircle },
  agent_earning: { icon: MarkIcon, tone: 'self' },
  payout: { icon: Landmark },
  reversal: { icon: Undo },
};

export function TransactionRow({ line }: { line: WalletTransaction }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const when = formatAgo(line.createdAt, useNow(MINUTE_MS));
  const { title, note, amount } = describeTransaction(line, t);
  const isSpending = !line.isReversal && (line.kind === 'gift_sent' || line.kind === 'agent_fee');
  return (
    <Card compact accessible>
      <Row gap={isNarrow ? 'sm' : 'md'}>
        <IconDisc
          {...looks[line.isReversal ? 'reversal' : line.kind]}
          size={isNarrow ? 'sm' : 'md'}
        />
        <Stack grow gap="xxs">
          <Row gap="sm" align="baseline">
            <Stack grow>
              <Text variant="label">{title}</Text>
            </Stack>
            <Text variant="strong" tone={line.credits > 0 ? 'accent' : 'default'}>
              {amount}
            </Text>
          </Row>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="caption" tone="muted">
              {note ? t('earnings.noteAndTime', { note, when }) : when}
            </Text>
            {isSpending && (
              <Text variant="caption" tone="muted">
                {t('earnings.fromCredits')}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
