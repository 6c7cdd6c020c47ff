import { musicTrackId, type MusicTrackId } from '@meanwhile/contract';
import Cloud from 'lucide-react-native/icons/cloud';
import Flame from 'lucide-react-native/icons/flame';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Store from 'lucide-react-native/icons/store';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { useTheme } from '../../../theme/useTheme';
import { Choice } from './Choice';
import { Tray } from './Tray';

const covers = {
  daybreak: Sunrise,
  kiln: Flame,
  harbour: Sailboat,
  market: Store,
  lanterns: MoonStar,
  drift: Cloud,
};

interface Props {
  value: MusicTrackId | null;
  onChange(value: MusicTrackId | null): void;
  onClose(): void;
}

export function MusicTray({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, sizes } = useTheme();
  return (
    <Tray
      title={t('momentCreator.tool.music')}
      subtitle={t(value ? `music.tracks.${value}.mood` : 'music.none.mood')}
      onClose={onClose}
    >
      <Choice label={t('music.none.title')} isChosen={!value} onPress={() => onChange(null)}>
        <Icon icon={Mic} size="lg" tone="muted" />
      </Choice>
      {musicTrackId.options.map((id, index) => {
        const Cover = covers[id];
        return (
          <Choice
            key={id}
            label={t(`music.tracks.${id}.title`)}
            isChosen={id === value}
            onPress={() => onChange(id)}
          >
            <Stack
              align="center"
              justify="center"
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.avatarTints[index] }]}
            >
              <Cover size={sizes.icon.lg} strokeWidth={sizes.iconStroke} color={colors.onAvatar} />
            </Stack>
          </Choice>
        );
      })}
    </Tray>
  );
}
