import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { PermissionHelp } from '../../permissions/PermissionHelp';
import { modeIcons } from '../modeIcons';
import type { CallView } from '../state/callView';
import { useCallPermissions } from '../useCallPermissions';
import { useSwitchboard } from '../useSwitchboard';
import { RoundControl } from './RoundControl';

export function AnswerControls({ view: { mode } }: { view: CallView }): ReactElement {
  const { t } = useTranslation();
  const { session, dismiss } = useSwitchboard();
  const permissions = useCallPermissions();

  async function accept(): Promise<void> {
    // Someone else may be ringing by the time the system's question is answered.
    const ringing = session();
    if (await permissions.ask(mode)) await ringing?.accept();
  }

  return (
    <Stack gap="xl" style={{ paddingBottom: spacing.xl }}>
      <PermissionHelp gate={permissions.gate} />
      <Row>
        <RoundControl
          isLarge
          icon={PhoneOff}
          label={t('calls.decline')}
          fill="hangUp"
          onPress={dismiss}
        />
        <RoundControl
          isLarge
          icon={modeIcons[mode]}
          label={t('calls.accept')}
          fill="accent"
          disabled={permissions.isDenied(mode)}
          onPress={accept}
        />
      </Row>
    </Stack>
  );
}
