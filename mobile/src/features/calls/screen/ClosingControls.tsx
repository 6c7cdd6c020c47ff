import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/useIsOnline';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { modeIcons } from '../modeIcons';
import { offersAnotherTry, type CallView } from '../state/callView';
import { useSwitchboard } from '../useSwitchboard';
import { RoundControl } from './RoundControl';

export function ClosingControls({ view }: { view: CallView }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { dismiss, place } = useSwitchboard();
  return (
    <Row style={{ paddingBottom: spacing.xl }}>
      <RoundControl isLarge icon={X} label={t('common.close')} onPress={dismiss} />
      {offersAnotherTry(view) && (
        <RoundControl
          isLarge
          icon={modeIcons[view.mode]}
          label={t('calls.again')}
          fill="accent"
          disabled={!isOnline}
          onPress={() => place(view.person, view.mode)}
        />
      )}
    </Row>
  );
}
