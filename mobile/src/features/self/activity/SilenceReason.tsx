import type { Silence } from '@meanwhile/contract';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import Pause from 'lucide-react-native/icons/pause';
import PowerOff from 'lucide-react-native/icons/power-off';
import Reply from 'lucide-react-native/icons/reply';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type Glyph } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

const icons: Record<Silence, Glyph> = {
  owner_answered: Reply,
  paused: Pause,
  switched_off: PowerOff,
  taken_over: Hand,
  blocked: Ban,
  not_in_audience: UserRoundX,
  suspended: ShieldAlert,
  account_closed: UserRoundX,
  withdrawn: Undo2,
  nothing_to_add: Check,
  hourly_limit: Gauge,
  kept_changing: Gauge,
  model_unavailable: CloudAlert,
};

export function SilenceReason({ silence, name }: { silence: Silence; name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon icon={icons[silence]} size="sm" tone="muted" />
      <Text variant="small" tone="muted">
        {t(`self.silence.${silence}`, { name })}
      </Text>
    </Row>
  );
}
