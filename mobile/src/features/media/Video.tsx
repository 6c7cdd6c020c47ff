import { useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Player, { ViewType, type ReactVideoProps, type VideoRef } from 'react-native-video';
import { useYielding } from './useYielding';

type Playback =
  | 'paused'
  | 'muted'
  | 'repeat'
  | 'onLoad'
  | 'onReadyForDisplay'
  | 'onProgress'
  | 'onBuffer'
  | 'onEnd'
  | 'onError';

interface Props extends Pick<ReactVideoProps, Playback> {
  url: string;
  posterUrl?: string | null;
  fit?: 'cover' | 'contain';
  ref?: Ref<VideoRef>;
}

/** Fills its parent, has no controls, and plays unless `paused`. */
export function Video({ url, posterUrl, fit = 'contain', ...playback }: Props): ReactElement {
  const source = useMemo(() => ({ uri: url }), [url]);
  const yielding = useYielding();
  return (
    <Player
      {...playback}
      {...yielding}
      source={source}
      poster={posterUrl ? { source: { uri: posterUrl }, resizeMode: fit } : undefined}
      resizeMode={fit}
      ignoreSilentSwitch="ignore"
      // Android's default surface can be neither animated nor clipped to round corners.
      viewType={ViewType.TEXTURE}
      style={styles[fit]}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, objectFit: 'cover' },
  contain: { position: 'absolute', inset: 0, objectFit: 'contain' },
});
