import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../../components/IconDisc';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Video } from '../../media/Video';

interface Props {
  url: string;
  isPlaying: boolean;
  isMuted: boolean;
}

export function ClipPreview({ url, isPlaying, isMuted }: Props): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  if (state === 'failed') {
    return (
      <Stack grow gutter gap="sm" align="center" justify="center">
        <IconDisc icon={VideoOff} tone="muted" />
        <Text variant="small" tone="muted" align="center">
          {t('momentCreator.noPreview')}
        </Text>
      </Stack>
    );
  }
  return (
    <Video
      url={url}
      fit="cover"
      repeat
      paused={!isPlaying || state === 'loading'}
      muted={isMuted}
      onReadyForDisplay={() => setState('ready')}
      onError={() => setState('failed')}
    />
  );
}
