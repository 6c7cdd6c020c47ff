import Camera from 'lucide-react-native/icons/camera';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { useIsInView } from '../../../navigation/useIsInView';
import { spacing } from '../../../theme/tokens';
import { DarkScreen } from '../../camera/DarkScreen';
import { TallFrame } from '../../media/TallFrame';
import { Soundtrack } from '../music/Soundtrack';
import { Stage } from '../stage/Stage';
import { Canvas } from './Canvas';
import { ClipFault } from './ClipFault';
import { ClipPreview } from './ClipPreview';
import { selectedLayer, type DraftProps } from './draft';
import { LayerActions } from './LayerActions';
import { Tools } from './Tools';
import type { Clip } from './useClip';

interface Props extends DraftProps {
  clip: Clip;
  onChangeClip(): void;
  onNext(): void;
  onClose(): void;
}

/** As in the player, music takes the place of the clip's own sound. */
export function Editor({
  clip,
  draft,
  dispatch,
  onChangeClip,
  onNext,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isInView = useIsInView();
  const [isMuted, setMuted] = useState(false);
  const { filter, musicTrackId } = draft;
  const selected = selectedLayer(draft);

  const clipActions = (
    <>
      <IconButton
        icon={isMuted ? VolumeX : Volume2}
        label={t(isMuted ? 'moments.unmute' : 'moments.mute')}
        onPress={() => setMuted(!isMuted)}
      />
      <IconButton icon={Camera} label={t('momentCreator.retake')} onPress={onChangeClip} />
    </>
  );

  return (
    <DarkScreen>
      <Header
        actions={
          <>
            {selected ? (
              <LayerActions selected={selected.overlay} dispatch={dispatch} />
            ) : (
              clipActions
            )}
            <Button
              compact
              label={t('momentCreator.next')}
              disabled={Boolean(clip.fault)}
              onPress={onNext}
            />
          </>
        }
      >
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Header>
      <TallFrame>
        <Stage
          filter={filter}
          picture={
            <ClipPreview
              url={clip.file.uri}
              isPlaying={isInView}
              isMuted={isMuted || Boolean(musicTrackId)}
            />
          }
        >
          <Canvas draft={draft} dispatch={dispatch} />
        </Stage>
      </TallFrame>
      {musicTrackId && <Soundtrack trackId={musicTrackId} isPlaying={isInView && !isMuted} />}
      <Stack gutter style={styles.tools}>
        {clip.fault ? (
          <ClipFault fault={clip.fault} onChangeClip={onChangeClip} />
        ) : (
          <Tools clip={clip} draft={draft} dispatch={dispatch} />
        )}
      </Stack>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({ tools: { paddingVertical: spacing.md } });
