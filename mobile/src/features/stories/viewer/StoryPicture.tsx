import type { Media } from '@meanwhile/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { makeStyles } from '../../../theme/makeStyles';
import { Photo } from '../../media/Photo';
import { Video } from '../../media/Video';
import { fitOf } from '../fitOf';

const BACKDROP_BLUR = 40;

export type Loading = 'loading' | 'ready' | 'failed';

interface Props {
  media: Media;
  isPlaying: boolean;
  /** Keep its identity: a new function loads the picture again. */
  onLoading(state: Loading): void;
  onEnd(): void;
}

export function StoryPicture({ media, isPlaying, onLoading, onEnd }: Props): ReactElement {
  const styles = useStyles();
  const { Blur } = useDevice();
  const [isLoaded, setLoaded] = useState(false);
  const fit = fitOf(media);
  const fail = useCallback(() => onLoading('failed'), [onLoading]);
  const succeed = useCallback(() => {
    setLoaded(true);
    onLoading('ready');
  }, [onLoading]);

  return (
    <>
      <Photo url={null} placeholder={media.placeholder} />
      {fit === 'contain' && (
        <>
          <Blur amount={BACKDROP_BLUR} />
          <View style={styles.shade} />
        </>
      )}
      {media.kind === 'video' ? (
        <Video
          url={media.url}
          posterUrl={media.thumbnailUrl}
          fit={fit}
          paused={!isLoaded || !isPlaying}
          onLoad={succeed}
          onBuffer={({ isBuffering }) => onLoading(isBuffering ? 'loading' : 'ready')}
          onEnd={onEnd}
          onError={fail}
        />
      ) : (
        <Photo url={media.url} fit={fit} onLoad={succeed} onError={fail} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  shade: { position: 'absolute', inset: 0, backgroundColor: colors.shadow },
}));
