import type { MusicTrackId } from '@meanwhile/contract';
import Music from 'lucide-react-native/icons/music';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/Tag';

export function TrackName({ trackId }: { trackId: MusicTrackId }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone="default" icon={Music} label={t(`music.tracks.${trackId}.title`)} />;
}
