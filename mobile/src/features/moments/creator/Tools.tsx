import { limits } from '@meanwhile/contract';
import Blend from 'lucide-react-native/icons/blend';
import Music from 'lucide-react-native/icons/music';
import Sticker from 'lucide-react-native/icons/sticker';
import Type from 'lucide-react-native/icons/type';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { useToast } from '../../../components/useToast';
import { change, type DraftProps } from './draft';
import { FilterTray } from './FilterTray';
import { MusicTray } from './MusicTray';
import { StickerSheet } from './StickerSheet';
import { TextSheet } from './TextSheet';
import { ToolButton } from './ToolButton';
import type { Clip } from './useClip';

type Tool = 'music' | 'text' | 'stickers' | 'filters';

export function Tools({ clip, draft, dispatch }: DraftProps & { clip: Clip }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [tool, setTool] = useState<Tool>();
  const { filter, musicTrackId, layers } = draft;
  const close = (): void => setTool(undefined);

  function addWith(adder: Tool): void {
    if (layers.length < limits.overlays) setTool(adder);
    else toast.show(t('refusals.overlays_too_many'));
  }

  if (tool === 'music') {
    return (
      <MusicTray
        value={musicTrackId}
        onChange={(id) => dispatch(change.chose({ musicTrackId: id }))}
        onClose={close}
      />
    );
  }
  if (tool === 'filters') {
    return (
      <FilterTray
        clip={clip}
        value={filter}
        onChange={(id) => dispatch(change.chose({ filter: id }))}
        onClose={close}
      />
    );
  }
  return (
    <>
      <Row gap="sm">
        <ToolButton
          icon={Music}
          label={t('momentCreator.tool.music')}
          choice={musicTrackId && t(`music.tracks.${musicTrackId}.title`)}
          onPress={() => setTool('music')}
        />
        <ToolButton
          icon={Type}
          label={t('momentCreator.tool.text')}
          onPress={() => addWith('text')}
        />
        <ToolButton
          icon={Sticker}
          label={t('momentCreator.tool.stickers')}
          onPress={() => addWith('stickers')}
        />
        <ToolButton
          icon={Blend}
          label={t('momentCreator.tool.filters')}
          choice={filter && t(`momentCreator.filter.${filter}`)}
          onPress={() => setTool('filters')}
        />
      </Row>
      {tool === 'text' && (
        <TextSheet
          onDone={(wording) => {
            if (wording.text) dispatch(change.added(wording));
            close();
          }}
        />
      )}
      {tool === 'stickers' && (
        <StickerSheet
          onChoose={(stickerId) => {
            dispatch(change.added({ kind: 'sticker', stickerId }));
            close();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
