import Compass from 'lucide-react-native/icons/compass';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack';
import { ToggleCard } from '../../components/ToggleCard';
import { AudiencePicker } from '../knowledge/AudiencePicker';
import type { Autonomy } from './useAutonomy';

const switches = [
  { name: 'autoDm', icon: MessageCircle },
  { name: 'autoComment', icon: MessagesSquare },
  { name: 'greeter', icon: Hand },
  { name: 'openToChat', icon: Compass },
] as const;

export function AutonomyEditor({
  autonomy: { settings, change },
}: {
  autonomy: Autonomy;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {switches.map(({ name, icon }) => (
        <ToggleCard
          key={name}
          icon={icon}
          title={t(`studio.autonomy.${name}.title`)}
          subtitle={t(`studio.autonomy.${name}.subtitle`)}
          value={settings[name]}
          onValueChange={(isOn) => change({ [name]: isOn })}
        >
          {name === 'autoDm' && (
            <AudiencePicker
              label={t('studio.autonomy.answers')}
              value={settings.answers}
              onChange={(answers) => change({ answers })}
            />
          )}
        </ToggleCard>
      ))}
    </Stack>
  );
}
