import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { VideoRef } from 'react-native-video';
import { Video } from '../../media/Video';

interface Props {
  url: string;
  isCurrent: boolean;
  isPlaying: boolean;
  isMuted: boolean;
  onReady(): void;
  onBuffer(isBuffering: boolean): void;
  onError(): void;
}

export function Clip({ url, isCurrent, isPlaying, isMuted, ...events }: Props): ReactElement {
  const player = useRef<VideoRef>(null);
  const hasPlayed = useRef(false);
  // A renewed link to the same clip must not start it again.
  const [firstUrl] = useState(url);

  useEffect(() => {
    if (!isCurrent && hasPlayed.current) player.current?.seek(0);
    hasPlayed.current = isCurrent && (hasPlayed.current || isPlaying);
  }, [isCurrent, isPlaying]);

  return (
    <Video
      ref={player}
      url={firstUrl}
      fit="cover"
      repeat
      paused={!isPlaying}
      muted={isMuted}
      onReadyForDisplay={events.onReady}
      onBuffer={({ isBuffering }) => events.onBuffer(isBuffering)}
      onError={events.onError}
    />
  );
}
