import { filterId, type FilterId } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '../../media/Photo';
import { Video } from '../../media/Video';
import { FilterLayer } from '../stage/FilterLayer';
import { Choice } from './Choice';
import { Tray } from './Tray';
import type { Clip } from './useClip';

interface Props {
  clip: Clip;
  value: FilterId | null;
  onChange(value: FilterId | null): void;
  onClose(): void;
}

/** Each filter is drawn over the person's own clip. Only the chosen one moves: phones have few decoders. */
export function FilterTray({ clip, value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Tray title={t('momentCreator.tool.filters')} onClose={onClose}>
      {[null, ...filterId.options].map((id) => (
        <Choice
          key={id ?? 'none'}
          label={t(`momentCreator.filter.${id ?? 'none'}`)}
          isChosen={id === value}
          onPress={() => onChange(id)}
        >
          <Photo url={clip.poster?.uri ?? null} />
          {id === value && clip.poster && <Video url={clip.file.uri} fit="cover" muted repeat />}
          <FilterLayer filter={id} />
        </Choice>
      ))}
    </Tray>
  );
}
