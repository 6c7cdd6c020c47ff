import type { MusicTrackId } from '@meanwhile/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Player from 'react-native-video';
import { useYielding } from '../../media/useYielding';
import { trackSources } from './trackSources';

interface Props {
  trackId: MusicTrackId;
  isPlaying: boolean;
}

/** Loops a track that ships with the app, and draws nothing. */
export function Soundtrack({ trackId, isPlaying }: Props): ReactElement {
  const yielding = useYielding();
  return (
    <View aria-hidden style={styles.unseen}>
      <Player
        key={trackId}
        repeat
        source={trackSources[trackId]}
        paused={!isPlaying}
        ignoreSilentSwitch="ignore"
        // Android would otherwise pause the clip that the music goes with.
        disableFocus
        {...yielding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
