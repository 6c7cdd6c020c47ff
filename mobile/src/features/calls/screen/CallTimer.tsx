import type { ReactElement } from 'react';
import { selectClockLeadMs } from '../../../api/connectionSlice';
import { useNow } from '../../../api/useNow';
import { useAppSelector } from '../../../app/hooks';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../i18n/dates';

const TICK_MS = 250;

export function CallTimer({ since }: { since: number }): ReactElement {
  const phoneTime = useNow(TICK_MS) - useAppSelector(selectClockLeadMs);
  return (
    <Text role="timer" style={{ fontVariant: ['tabular-nums'] }}>
      {formatDuration(phoneTime - since)}
    </Text>
  );
}
